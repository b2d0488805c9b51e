import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Crop from 'lucide-react-native/icons/crop';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Segmented } from '@/components/Segmented';
import { FIRST_DAY } from '@/domain/calendar';
import type { Obstacle } from '@/domain/photos/library';
import { ANGLE_OPTIONS } from '@/domain/photos/photo';
import { PickerField } from '@/features/picker/PickerField';
import { usePaidOpen } from '@/stores/access';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import type { PlacementRow, Placements } from '../hooks/usePlacements';
import { CroppedImage } from './CroppedImage';
import { PlacementQuestion } from './PlacementQuestion';

const OBSTACLE_NAMES: Record<Obstacle, string> = {
  'no-date': 'Needs a day',
  duplicate: 'Same day',
  occupied: 'Has a photo',
  'no-score': 'Needs a score',
};

interface PlacementCardProps {
  row: PlacementRow;
  placements: Placements;
  onCrop(): void;
}

export function PlacementCard({ row, placements, onCrop }: PlacementCardProps) {
  const format = useFormat();
  const today = useToday();
  const sidesOpen = usePaidOpen();
  const { placement, obstacle } = row;
  const { picture, crop, date, angle } = placement;
  const moveTo = (day: string) => placements.move(placement, { date: day > today ? today : day });

  return (
    <Card
      role="group"
      aria-label={date ? `Photo for ${format.day(date)}` : 'Photo without a date'}
      className="p-3"
    >
      <View className="flex-row items-start gap-3">
        <Pressable
          role="button"
          aria-label="Crop"
          onPress={() => onCrop()}
          className="h-30 w-22.5 overflow-hidden rounded-2xl bg-surface-secondary active:opacity-70"
        >
          <CroppedImage picture={picture} crop={crop} />
          <View className="absolute right-1.5 bottom-1.5 rounded-full bg-surface p-1.5">
            <Icon icon={Crop} size={16} />
          </View>
        </Pressable>
        <View className="min-h-30 flex-1 justify-between">
          <View className="flex-row items-start justify-between">
            <View className="shrink pt-1">
              <Badge
                label={obstacle ? OBSTACLE_NAMES[obstacle] : 'Ready'}
                tone={obstacle ? 'warning' : 'accent'}
              />
            </View>
            <IconButton
              icon={X}
              label="Leave this photo out"
              colour="muted"
              className="-mt-1 -mr-1 bg-transparent"
              onPress={() => placements.remove(placement)}
            />
          </View>
          {date ? (
            <PickerField
              mode="date"
              label="Day"
              aside={format.day(date, 'weekday')}
              value={date}
              min={FIRST_DAY}
              max={today}
              onChange={moveTo}
            />
          ) : (
            <Button
              label="Choose day"
              icon={CalendarDays}
              variant="secondary"
              onPress={() => moveTo(today)}
            />
          )}
        </View>
      </View>
      {sidesOpen && date && (
        <Segmented
          role="radio"
          label="Angle"
          options={ANGLE_OPTIONS}
          value={angle}
          onChange={(other) => placements.move(placement, { angle: other })}
        />
      )}
      <PlacementQuestion row={row} placements={placements} />
    </Card>
  );
}
