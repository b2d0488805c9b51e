import type { LabelReply } from '@skin-diary/contract';
import { Image } from 'expo-image';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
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
      <AiTrouble online={online} error={error}>
        {running
          ? 'The AI is reading the name and brand. You check them before anything is saved.'
          : 'This photo goes to the AI and isn’t kept. You check what it reads before saving.'}
      </AiTrouble>
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          label={running ? 'Cancel' : 'Retake'}
          variant="tertiary"
          className="grow"
          onPress={running ? cancel : onRetake}
        />
        <Button
          label="Read this label"
          icon={Sparkles}
          className="max-w-full grow-4"
          busy={running}
          disabled={!online}
          onPress={read}
        />
      </View>
    </View>
  );
}
