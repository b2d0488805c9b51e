import type { LabelReply } from '@skin-diary/contract';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CameraAccess } from '@/features/camera/CameraAccess';
import { LiveCamera } from '@/features/camera/LiveCamera';
import { useOnline } from '@/stores/online';
import { AiTrouble } from './AiTrouble';
import { LabelFrame } from './LabelFrame';
import { LabelReview } from './LabelReview';
import { useLabelPicture } from './useLabelPicture';

/** From a photo of a label to the name and brand on it, which the caller has the person confirm. */
export function LabelReader({ onRead }: { onRead(label: LabelReply): void }) {
  const { viewfinder, ready, picture, error, take, pick, retake } = useLabelPicture();
  const online = useOnline();

  if (picture) {
    return <LabelReview picture={picture} online={online} onRead={onRead} onRetake={retake} />;
  }
  return (
    <View className="gap-3">
      <CameraAccess purpose="photograph a product’s label">
        <LabelFrame>
          <LiveCamera {...viewfinder} facing="back" />
        </LabelFrame>
      </CameraAccess>
      <AiTrouble online={online} error={error}>
        Show the name and brand. Leave out any sticker with your own details.
      </AiTrouble>
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          icon={ImagePlus}
          label="Library"
          variant="tertiary"
          className="grow"
          disabled={!online}
          onPress={pick}
        />
        <Button
          label="Take photo"
          icon={Camera}
          className="grow-4"
          disabled={!ready || !online}
          onPress={take}
        />
      </View>
    </View>
  );
}
