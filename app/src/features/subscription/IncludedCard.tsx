import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Heading, Text } from '@/components/Text';
import { PAID_FEATURES } from './paid-features';

const FEATURES = Object.values(PAID_FEATURES);
const COLUMNS = [0, 1].map((side) => FEATURES.filter((_, index) => index % 2 === side));

export function IncludedCard() {
  return (
    <Card>
      <Heading variant="overline">Included in Plus</Heading>
      <View className="flex-row flex-wrap gap-2.5">
        {COLUMNS.map((column, side) => (
          <View key={side} className="max-w-full grow gap-2.5">
            {column.map(({ name, icon }) => (
              <View key={name} className="flex-row items-center gap-2">
                <View>
                  <Icon icon={icon} size={18} colour="accent" />
                </View>
                <Text variant="small" className="shrink font-medium">
                  {name}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
