import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/Icon';
import { ScoreBadge } from '@/components/ScoreBadge';
import { Text } from '@/components/Text';
import type { PeriodReport } from '@/domain/report/report';
import { titledPhotos } from '@/domain/report/visit';
import { scoreName } from '@/domain/score';
import { SealedPhoto } from '@/features/photo/SealedPhoto';
import { useFormat } from '@/stores/context';

/** The first, most intense and latest photos. Each opens at full size. */
export function KeyPhotos({ report }: { report: PeriodReport }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const photos = titledPhotos(report.photos);

  if (photos.length === 0) {
    return (
      <Card className="flex-row items-center">
        <IconWell icon={Camera} tone="muted" />
        <Text variant="small" className="flex-1 text-muted">
          No photos in these days. Add one when you log, and it will show here.
        </Text>
      </Card>
    );
  }
  return (
    <Card className="flex-row justify-evenly gap-0 px-2 pt-3 pb-2">
      {photos.map(({ id, title, date, angle, score, filePath }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`${title}, ${format.day(date)}. ${scoreName(score)}`}
          accessibilityHint="Opens the photo"
          className="w-1/3 px-1 active:opacity-70"
          onPress={() => navigate('Photo', { date, angle })}
        >
          <View className="mb-1">
            <SealedPhoto filePath={filePath} size="thumbnail" label={title} className="w-full" />
            <View className="absolute bottom-1.5 left-1.5">
              <ScoreBadge score={score} size={24} />
            </View>
          </View>
          <Text variant="caption" className="text-center font-bold text-foreground">
            {title}
          </Text>
          <Text variant="caption" className="text-center">
            {format.day(date)}
          </Text>
        </Pressable>
      ))}
    </Card>
  );
}
