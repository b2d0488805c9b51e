import { useState } from 'react';
import { View } from 'react-native';
import { Segmented } from '@/components/Segmented';
import type { LoggedDay } from '@/domain/entry';
import { ANGLE_NAMES, type Angle } from '@/domain/photos/photo';
import { DescribePhoto } from '@/features/ai/DescribePhoto';

export function PhotoDescription({ day: { date, score, photos } }: { day: LoggedDay }) {
  const [chosen, choose] = useState<Angle>('front');
  const photo = photos.find(({ angle }) => angle === chosen) ?? photos[0];
  if (!photo) return null;

  return (
    <View className="gap-2">
      <DescribePhoto photo={{ ...photo, date, score }} />
      {photos.length > 1 && (
        <Segmented
          label="Photo to describe"
          role="radio"
          options={photos.map(({ angle }) => ({ value: angle, label: ANGLE_NAMES[angle] }))}
          value={photo.angle}
          onChange={choose}
        />
      )}
    </View>
  );
}
