import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Pressable, View } from 'react-native';
import { announce } from '@/components/concealment';
import { IconWell } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { DatedPhoto } from '@/domain/photos/photo';
import { SealedPhoto } from '@/features/photo/SealedPhoto';
import { usePhotoDescription } from '@/stores/ai.store';
import { useOnline } from '@/stores/online';
import { DescriptionSheet } from './Description.sheet';
import { useAskConsent } from './useConsent';

function Describer({ photo }: { photo: DatedPhoto }) {
  const { result, error, running, start, cancel } = usePhotoDescription();
  const askConsent = useAskConsent();
  const online = useOnline();
  const hint = online
    ? `Sends this ${photo.angle} photo to the AI`
    : 'You’re offline. The AI needs a connection.';

  async function describe() {
    if (await askConsent('photo')) start(photo, () => announce('The description is ready.'));
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Describe this photo"
        accessibilityHint={hint}
        disabled={!online}
        onPress={describe}
        className="flex-row items-center gap-3 rounded-3xl bg-surface py-3 pr-4 pl-3 shadow-surface active:opacity-70"
      >
        <View aria-hidden>
          <SealedPhoto
            filePath={photo.filePath}
            size="thumbnail"
            label=""
            className="w-12 rounded-xl"
          />
        </View>
        <View className="flex-1">
          <Text variant="label" className={online ? undefined : 'text-muted'}>
            Describe this photo
          </Text>
          <Text variant="small" className="text-muted">
            {hint}
          </Text>
        </View>
        <IconWell icon={online ? Sparkles : WifiOff} tone={online ? 'accent' : 'muted'} round />
      </Pressable>
      {(running || result !== undefined || error) && (
        <DescriptionSheet
          photo={photo}
          text={result}
          error={error}
          online={online}
          onRetry={describe}
          onClose={cancel}
        />
      )}
    </>
  );
}

/** Keyed by the photo, so that a description never stands beside another one. */
export function DescribePhoto({ photo }: { photo: DatedPhoto }) {
  return <Describer key={photo.id} photo={photo} />;
}
