import type { LabelReply } from '@skin-diary/contract';
import { Image } from 'expo-image';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Picture } from '@/ports/images';
import { useLabelReading } from '@/stores/ai.store';
import { AiTrouble } from './AiTrouble';
import { LabelFrame } from './LabelFrame';
import { useAskConsent } from './useConsent';

interface LabelReviewProps {
  picture: Picture;
  online: boolean;
  onRead(label: LabelReply): void;
  onRetake(): void;
}

/** The whole picture as it would be sent, and the button that sends it. */
export function LabelReview({ picture, online, onRead, onRetake }: LabelReviewProps) {
  const { error, running, start, cancel } = useLabelReading();
  const askConsent = useAskConsent();

  async function read() {
    if (await askConsent('photo')) start(picture, onRead);
  }

  return (
    <View className="gap-3">
      <AiTrouble online={online} error={error} />
      <LabelFrame>
        <Image
          source={{ uri: picture.uri }}
          accessible
          accessibilityLabel="The label photo"
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </LabelFrame>
      <Text variant="small" className="text-center text-muted">
        This photo goes to the AI and isn’t kept. You check the name and brand before saving.
      </Text>
      <Button
        label={running ? 'Reading the label…' : 'Read this label'}
        icon={Sparkles}
        busy={running}
        disabled={!online}
        onPress={read}
      />
      <Button
        label={running ? 'Cancel' : 'Retake'}
        variant="tertiary"
        onPress={running ? cancel : onRetake}
      />
    </View>
  );
}
