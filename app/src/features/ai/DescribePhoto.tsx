import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { announce } from '@/components/concealment';
import { IconButton } from '@/components/IconButton';
import { Narrative } from '@/components/Narrative';
import { Text } from '@/components/Text';
import { ANGLE_NAMES, type DatedPhoto } from '@/domain/photo';
import { usePhotoDescription } from '@/stores/ai.store';
import { useFormat } from '@/stores/context';
import { useOnline } from '@/stores/online';
import { AiTrouble } from './AiTrouble';
import { useAskConsent } from './useConsent';
import { WritingLines } from './WritingLines';

function Description({ photo }: { photo: DatedPhoto }) {
  const { result, error, running, start, cancel } = usePhotoDescription();
  const askConsent = useAskConsent();
  const online = useOnline();
  const day = useFormat().day(photo.date);

  async function describe() {
    if (!(await askConsent('photo'))) return;
    start(photo, () => announce('The description is ready.'));
  }

  if (running) {
    return (
      <Card title="Describing this photo…" caption={`${ANGLE_NAMES[photo.angle]} photo, ${day}`}>
        <WritingLines />
        <Button label="Cancel" variant="tertiary" onPress={cancel} />
      </Card>
    );
  }
  if (result !== undefined) {
    return (
      <Card
        title="What this photo shows"
        caption={`${ANGLE_NAMES[photo.angle]} photo, ${day} · Not saved`}
        aside={<IconButton icon={X} label="Close description" onPress={cancel} />}
      >
        <Narrative text={result} />
      </Card>
    );
  }
  return (
    <View className="gap-2">
      <AiTrouble online={online} error={error} />
      <Button
        label="Describe this photo"
        icon={Sparkles}
        variant="secondary"
        disabled={!online}
        onPress={describe}
      />
      <Text variant="caption" className="px-2 text-center">
        Sends this {photo.angle} photo, and nothing else, to the AI.
      </Text>
    </View>
  );
}

/** Keyed by the photo, so that a description never stands beside another one. */
export function DescribePhoto({ photo }: { photo: DatedPhoto }) {
  return <Description key={photo.id} photo={photo} />;
}
