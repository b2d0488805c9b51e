import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { counted } from '@/domain/format';
import type { Placement } from '@/domain/photos/library';
import { useDayLink } from '@/features/day/useDayLink';
import { Page } from '@/layouts/Page.layout';
import { useFormat } from '@/stores/context';
import type { ChoosePhotosProps } from './ChoosePhotos';
import { CroppedImage } from './CroppedImage';

export function AddedPhotos({
  added,
  busy,
  error,
  onChoose,
}: ChoosePhotosProps & { added: readonly Placement[] }) {
  const navigation = useNavigation();
  const linkTo = useDayLink();
  const format = useFormat();
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label="Done" onPress={navigation.goBack} />
      <Button label="Choose more" variant="tertiary" busy={busy} onPress={onChoose} />
    </>
  );
  return (
    <Page title="Add photos" footer={footer}>
      <Hero
        icon={Check}
        title={`${counted(added.length, 'photo')} added`}
        text="Your diary keeps its own encrypted copies. Your library is unchanged."
      >
        <View className="-mx-1 flex-row flex-wrap justify-center">
          {added.map(
            ({ picture, crop, date }) =>
              date && (
                <Pressable
                  key={picture.uri}
                  role="button"
                  aria-label={`Open ${format.day(date, 'spoken')}`}
                  {...linkTo(date)}
                  className="w-1/4 min-w-20 gap-1 p-1 active:opacity-70"
                >
                  <View className="aspect-3/4 overflow-hidden rounded-2xl bg-surface">
                    <CroppedImage picture={picture} crop={crop} />
                  </View>
                  <Text variant="caption" className="text-center">
                    {format.day(date)}
                  </Text>
                </Pressable>
              ),
          )}
        </View>
      </Hero>
    </Page>
  );
}
