import type { LabelReply } from '@skin-diary/contract';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { CameraAccess } from '@/features/camera/CameraAccess';
import { useDevice } from '@/stores/context';
import { useOnline } from '@/stores/online';
import { AiTrouble } from './AiTrouble';
import { LabelFrame } from './LabelFrame';
import { LabelReview } from './LabelReview';
import { useLabelPicture } from './useLabelPicture';

/** From a photo of a label to the name and brand on it, which the caller has the person confirm. */
export function LabelReader({ onRead }: { onRead(label: LabelReply): void }) {
  const { Viewfinder } = useDevice().views;
  const { viewfinder, ready, picture, error, take, pick, retake } = useLabelPicture();
  const online = useOnline();

  if (picture) {
    return <LabelReview picture={picture} online={online} onRead={onRead} onRetake={retake} />;
  }
  return (
    <View className="gap-3">
      <AiTrouble online={online} error={error} />
      <CameraAccess purpose="photograph a product’s label">
        <LabelFrame>
          <Viewfinder {...viewfinder} facing="back" />
        </LabelFrame>
        <Text variant="small" className="text-center text-muted">
          Frame the product’s name and brand. Leave out any sticker with your own details.
        </Text>
        <Button label="Take photo" icon={Camera} disabled={!ready || !online} onPress={take} />
      </CameraAccess>
      <Button
        label="Choose from library"
        icon={ImagePlus}
        variant="tertiary"
        disabled={!online}
        onPress={pick}
      />
    </View>
  );
}
