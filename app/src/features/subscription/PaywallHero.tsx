import Gem from 'lucide-react-native/icons/gem';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { Heading, Text } from '@/components/Text';
import type { PaidFeature } from '@/domain/subscription/access';
import { PAID_FEATURES, type Pitch } from './paid-features';

const GENERAL: Pitch = {
  icon: Gem,
  headline: 'Get more from your diary',
  text: 'Look back over months, and bring a clear record to your next appointment.',
};

/** On a shorter screen the icon makes way, so that both plans are in view. */
const ROOMY_HEIGHT = 640;

/** The feature that the person came for. */
export function PaywallHero({ feature }: { feature?: PaidFeature }) {
  const { icon, headline, text } = feature ? PAID_FEATURES[feature] : GENERAL;
  const hasRoom = useSafeAreaFrame().height >= ROOMY_HEIGHT;
  return (
    <View className="gap-1 overflow-hidden rounded-3xl bg-accent p-4">
      <View className="absolute -top-20 -right-14 size-52 rounded-full bg-accent-foreground opacity-5" />
      <View className="absolute -top-10 -right-4 size-32 rounded-full bg-accent-foreground opacity-5" />
      {hasRoom && (
        <View className="mb-2 size-11 items-center justify-center rounded-2xl bg-accent-foreground">
          <Icon icon={icon} size={22} colour="accent" />
        </View>
      )}
      <Heading maxFontSizeMultiplier={1.4} className="font-bold text-2xl text-accent-foreground">
        {headline}
      </Heading>
      <Text variant="small" className="text-accent-foreground">
        {text}
      </Text>
    </View>
  );
}
