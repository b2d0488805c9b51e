import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { PhotoFrame } from '@/components/PhotoFrame';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/day';
import { ANGLE_OPTIONS, type Angle } from '@/domain/photos/photo';
import { LiveCamera } from '@/features/camera/LiveCamera';
import { useCapture } from '@/features/camera/useCapture';
import { Overlay } from '@/features/photo/Overlay';
import { useDraftPhoto } from '@/stores/draft.store';
import { useSettings, useUpdateSettings } from '@/stores/settings.store';
import { useSelfTimer } from '../hooks/useSelfTimer';
import { ShutterBar } from './ShutterBar';

interface CameraProps {
  date: Day;
  angle: Angle;
  /** The angle to offer after this one. */
  next: Angle | undefined;
  onTurn(angle: Angle): void;
  onKept(next?: Angle): void;
}

/** The live view with its overlay, then the review of the picture taken. */
export function Camera({ date, angle, next, onTurn, onKept }: CameraProps) {
  const facing = useSettings((settings) => settings.cameraFacing);
  const updateSettings = useUpdateSettings();
  const { viewfinder, ready, picture, error, take, holdFor, retake } = useCapture();
  const timer = useSelfTimer(take);
  const draft = useDraftPhoto(date, angle);

  function keep(then?: Angle) {
    if (!picture) return;
    const sealing = draft.mutateAsync(picture, {
      onSuccess() {
        if (then) retake();
        onKept(then);
      },
    });
    holdFor(sealing);
  }

  return (
    <>
      {picture ? (
        <View className="min-h-11 justify-center">
          <Text className="text-center font-semibold">Keep this as the {angle} photo?</Text>
        </View>
      ) : (
        <Segmented
          role="tab"
          label="Angle"
          options={ANGLE_OPTIONS}
          value={angle}
          onChange={onTurn}
        />
      )}
      <PhotoFrame>
        {picture ? (
          <Image
            source={{ uri: picture.uri }}
            accessible
            accessibilityLabel="The photo you just took"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <>
            <LiveCamera {...viewfinder} facing={facing} />
            <Overlay date={date} angle={angle} mirrored={facing === 'front'} />
            {timer.secondsLeft !== null && (
              <View className="absolute inset-0 items-center justify-center">
                <View className="size-28 items-center justify-center rounded-full bg-black/60">
                  <Text
                    role="timer"
                    allowFontScaling={false}
                    className="font-bold text-[64px] leading-[76px] text-white"
                  >
                    {timer.secondsLeft}
                  </Text>
                </View>
              </View>
            )}
          </>
        )}
      </PhotoFrame>
      <ErrorNotice error={error ?? draft.error} />
      {picture ? (
        <View className="min-h-18 justify-center gap-2">
          <View className="flex-row gap-2">
            <Button
              label="Retake"
              variant="tertiary"
              className="flex-1"
              disabled={draft.isPending}
              onPress={retake}
            />
            <Button
              label="Use photo"
              className="flex-1"
              busy={draft.isPending}
              onPress={() => keep()}
            />
          </View>
          {next && (
            <Button
              label={`Keep it and take the ${next} side`}
              variant="secondary"
              disabled={draft.isPending}
              onPress={() => keep(next)}
            />
          )}
        </View>
      ) : (
        <ShutterBar
          ready={ready}
          timer={timer}
          facing={facing}
          onFace={(cameraFacing) => updateSettings.mutate({ cameraFacing })}
        />
      )}
    </>
  );
}
