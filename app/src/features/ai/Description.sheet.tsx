import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/Button';
import { Narrative } from '@/components/Narrative';
import { usePalette } from '@/components/palette';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ANGLE_NAMES, type DatedPhoto } from '@/domain/photos/photo';
import { SealedPhoto } from '@/features/photo/SealedPhoto';
import { useFormat } from '@/stores/context';
import { AiTrouble } from './AiTrouble';
import { WritingLines } from './WritingLines';

interface DescriptionSheetProps {
  photo: DatedPhoto;
  /** With neither a text nor an error, the answer is on its way. */
  text: string | undefined;
  error: Error | null;
  online: boolean;
  onRetry(): void;
  onClose(): void;
}

export function DescriptionSheet(props: DescriptionSheetProps) {
  const { photo, text, error, online, onRetry, onClose } = props;
  const { accent } = usePalette();
  const name = `${ANGLE_NAMES[photo.angle]} photo`;
  const isWaiting = text === undefined && !error;

  const footer = error ? (
    <Button label="Try again" disabled={!online} onPress={onRetry} />
  ) : (
    isWaiting && <Button label="Cancel" variant="tertiary" onPress={onClose} />
  );

  return (
    <Sheet title="Photo description" footer={footer} onClose={onClose}>
      <View className="items-center gap-2">
        <SealedPhoto
          filePath={photo.filePath}
          size="full"
          label={name}
          className="w-1/2 rounded-3xl"
        />
        <Text variant="caption" className="text-center">
          {name}, {useFormat().day(photo.date)}
          {!error && '\nThe description isn’t kept in your diary.'}
        </Text>
      </View>
      {text !== undefined && <Narrative text={text} />}
      {error && <AiTrouble online={online} error={error} />}
      {isWaiting && (
        <>
          <View className="flex-row items-center gap-3">
            <ActivityIndicator aria-hidden color={accent} />
            <Text variant="label" className="flex-1">
              Looking at skin, light and focus…
            </Text>
          </View>
          <WritingLines />
        </>
      )}
    </Sheet>
  );
}
