import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Swipe } from '@/components/Swipe';
import { Heading, Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { useAnnounce } from '@/components/useAnnounce';
import { MatchedPhotos, PrivateRecord, TwoTaps } from './illustrations';

const SLIDES = [
  {
    Picture: TwoTaps,
    title: 'Two taps a day',
    text: 'Give your skin a score from 1 to 5, and watch the weeks take shape.',
  },
  {
    Picture: MatchedPhotos,
    title: 'Photos that line up',
    text: 'Your last photo shows faintly in the camera, so each new one matches.',
  },
  {
    Picture: PrivateRecord,
    title: 'Private until you show it',
    text: 'Encrypted on this phone, with no account. Ready when a doctor asks.',
  },
] as const;

/** The most of the screen's height that a picture takes. */
const PICTURE_SHARE = 0.46;

export function Welcome({ onDone }: { onDone(): void }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const [index, setIndex] = useState(0);
  const { Picture, title, text } = SLIDES[index] ?? SLIDES[0];
  useAnnounce(`${title}. ${text}`);
  const next = () => (index + 1 < SLIDES.length ? setIndex(index + 1) : onDone());

  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="items-center pt-6">
        <Wordmark />
      </View>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerClassName="grow">
        <Swipe
          className="grow justify-center gap-5 p-4"
          onNext={next}
          onPrevious={() => setIndex(Math.max(0, index - 1))}
        >
          <View
            className="min-h-40 grow overflow-hidden rounded-3xl bg-accent-soft"
            style={{ maxHeight: height * PICTURE_SHARE }}
          >
            <Animated.View
              key={title}
              entering={FadeIn.duration(200)}
              style={{ position: 'absolute', inset: 0 }}
            >
              <Picture />
            </Animated.View>
          </View>
          <View className="gap-1">
            <Heading className="text-center font-bold text-2xl">{title}</Heading>
            <Text className="max-w-80 self-center text-center text-muted">{text}</Text>
          </View>
          <View
            accessible
            role="img"
            aria-label={`Page ${index + 1} of ${SLIDES.length}`}
            className="flex-row justify-center gap-1.5"
          >
            {SLIDES.map((slide) => (
              <View
                key={slide.title}
                className={`h-2 rounded-full ${slide.title === title ? 'w-6 bg-accent' : 'w-2 bg-separator'}`}
              />
            ))}
          </View>
        </Swipe>
      </ScrollView>
      <View className="gap-2 px-4 pb-3">
        <Button label="Next" onPress={next} />
        <Button
          label="Restore a backup"
          variant="tertiary"
          onPress={() => navigation.navigate('ImportBackup')}
        />
      </View>
    </View>
  );
}
