import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function BulletCard({ title, items }: { title: string; items: readonly string[] }) {
  return (
    <Card title={title}>
      <View role="list" className="gap-2">
        {items.map((item, index) => (
          <View key={index} role="listitem" className="flex-row gap-2.5">
            <Text aria-hidden className="font-bold text-accent">
              •
            </Text>
            <Text selectable className="flex-1">
              {item}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
