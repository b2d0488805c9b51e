import ImageOff from 'lucide-react-native/icons/image-off';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { HeaderAction } from '@/components/HeaderAction';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { counted } from '@/domain/format';
import { ANGLE_NAMES, ANGLES, type Angle } from '@/domain/photos/photo';
import { usePhotoCounts, usePhotoEnds } from '@/stores/photo-days.store';
import { SealedPhoto } from './SealedPhoto';

/** A header button that names the angle, and opens a sheet with the latest photo of each. */
export function AnglePicker({ value, onChange }: { value: Angle; onChange(angle: Angle): void }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <HeaderAction
        icon={ScanFace}
        label={ANGLE_NAMES[value]}
        spoken={`${ANGLE_NAMES[value]} angle`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Choose an angle" onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label="Angle" className="flex-row gap-3">
            {ANGLES.map((angle) => (
              <AngleOption
                key={angle}
                angle={angle}
                checked={angle === value}
                onPress={() => {
                  setOpen(false);
                  onChange(angle);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

interface AngleOptionProps {
  angle: Angle;
  checked: boolean;
  onPress(): void;
}

function AngleOption({ angle, checked, onPress }: AngleOptionProps) {
  const ends = usePhotoEnds(angle).data;
  const count = usePhotoCounts().data?.[angle];
  return (
    <Pressable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      className="flex-1 items-center active:opacity-70"
    >
      <View
        aria-hidden
        className="mb-1.5 aspect-3/4 w-full items-center justify-center rounded-2xl bg-surface-secondary"
      >
        {ends && (
          <SealedPhoto
            filePath={ends.latest.filePath}
            size="thumbnail"
            label="Latest photo"
            className="w-full"
          />
        )}
        {ends === null && <Icon icon={ImageOff} colour="muted" />}
        {checked && <View className="absolute inset-0 rounded-2xl border-4 border-accent" />}
      </View>
      <Text variant="label" className={checked ? 'font-bold text-accent' : undefined}>
        {ANGLE_NAMES[angle]}
      </Text>
      <Text variant="caption" className="min-h-4 text-center">
        {count !== undefined && counted(count, 'photo')}
      </Text>
    </Pressable>
  );
}
