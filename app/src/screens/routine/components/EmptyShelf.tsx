import { View } from 'react-native';
import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProductArt } from './ProductArt';

export function EmptyShelf({ action }: { action: ButtonProps }) {
  return (
    <EmptyState
      art={
        <View className="mb-2 flex-row items-end gap-3">
          <View className="-rotate-6">
            <ProductArt category="moisturiser" size={64} />
          </View>
          <ProductArt category="cleanser" size={96} />
          <View className="rotate-6">
            <ProductArt category="serum" size={64} />
          </View>
        </View>
      }
      title="No products yet"
      text="Add your creams, serums and medication to keep their start dates, reminders and expiry in one place."
      action={action}
    />
  );
}
