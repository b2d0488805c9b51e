import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Field } from '@/components/Field';
import { Text } from '@/components/Text';
import { CATEGORIES, CATEGORY_NAMES } from '@/domain/routine/product';
import type { ProductForm } from '../hooks/useProductForm';
import { ProductArt } from './ProductArt';

export function CategoryField({ form }: { form: ProductForm }) {
  const { value, onChange } = useController({ control: form.control, name: 'category' }).field;
  return (
    <Field label="Category">
      <View role="radiogroup" aria-label="Category" className="-m-0.5 flex-row flex-wrap">
        {CATEGORIES.map((category) => {
          const selected = category === value;
          return (
            <Pressable
              key={category}
              role="radio"
              aria-label={CATEGORY_NAMES[category].one}
              aria-checked={selected}
              onPress={() => onChange(category)}
              className="min-w-1/4 p-0.5 active:opacity-70"
            >
              <View
                className={twJoin(
                  'items-center gap-1 rounded-2xl border-2 py-2',
                  selected ? 'border-accent' : 'border-transparent',
                )}
              >
                <ProductArt category={category} size={44} />
                <Text
                  variant="caption"
                  className={twJoin('font-medium', selected && 'text-accent')}
                >
                  {CATEGORY_NAMES[category].one}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
