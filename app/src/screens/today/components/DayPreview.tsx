import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { TAG_ICONS } from '@/components/tag-icons';
import { Text } from '@/components/Text';
import { TAG_NAMES, type LoggedDay } from '@/domain/entry';
import { counted } from '@/domain/format';
import { ANGLE_NAMES } from '@/domain/photos/photo';
import type { Product } from '@/domain/routine/product';
import { useDayLink } from '@/features/day/useDayLink';
import { SealedPhoto } from '@/features/photo/SealedPhoto';

/** What a saved day holds besides its score, leading to its detail. */
export function DayPreview({ day, products }: { day: LoggedDay; products: Product[] }) {
  const linkTo = useDayLink();
  const { date, tags, note, photos } = day;
  const [cover] = photos;
  const listed = products.filter(({ id }) => day.productIds.includes(id));
  const hasBadges = tags.length + listed.length > 0;

  return (
    <Card
      title="Day detail"
      caption={photos.length > 1 ? counted(photos.length, 'photo') : undefined}
      {...linkTo(date)}
    >
      {(cover || note !== '') && (
        <View className="flex-row gap-3">
          {cover && (
            <SealedPhoto
              filePath={cover.filePath}
              size="thumbnail"
              label={`${ANGLE_NAMES[cover.angle]} photo`}
              className="w-21 self-start"
            />
          )}
          <Text numberOfLines={4} className={note === '' ? 'flex-1 text-muted' : 'flex-1'}>
            {note || 'No note'}
          </Text>
        </View>
      )}
      {hasBadges && (
        <View className="flex-row flex-wrap gap-2">
          {tags.map((tag) => (
            <Badge key={tag} tone="accent" icon={TAG_ICONS[tag]} label={TAG_NAMES[tag]} />
          ))}
          {listed.map(({ id, name }) => (
            <Badge key={id} label={name} />
          ))}
        </View>
      )}
    </Card>
  );
}
