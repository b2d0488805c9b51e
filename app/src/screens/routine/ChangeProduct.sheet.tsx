import type { ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/day';
import type { Product } from '@/domain/routine/product';
import { fieldsOf, restartedFields, type ProductFields } from '@/domain/routine/product-form';
import { useToday } from '@/stores/clock';
import { FormDate } from './components/FormDate';
import { PackFields } from './components/PackFields';
import { ProductFormFields } from './components/ProductFormFields';
import { SaveProduct } from './components/SaveProduct';
import { useProductForm, type ProductForm } from './hooks/useProductForm';

export type Change = 'edit' | 'pack' | 'stop' | 'restart';

interface Wording {
  title: string;
  text?: string;
  submit: string;
  initial: ProductFields;
  fields?(form: ProductForm): ReactNode;
}

const CHANGES: Record<Change, (product: Product, today: Day) => Wording> = {
  edit: (product) => ({
    title: 'Edit product',
    submit: 'Save product',
    initial: fieldsOf(product),
    fields: (form) => <ProductFormFields form={form} />,
  }),
  pack: (product, today) => ({
    title: product.openedDate ? 'New pack' : 'Opened pack',
    submit: 'Save pack',
    initial: { ...fieldsOf(product), openedDate: today },
    fields: (form) => <PackFields form={form} />,
  }),
  stop: (product, today) => ({
    title: 'Set an end date',
    text: 'Its dates and your entries stay on record. Its reminders and expiry alerts end.',
    submit: 'Stop product',
    initial: { ...fieldsOf(product), endDate: today },
    fields: (form) => <FormDate form={form} name="endDate" />,
  }),
  restart(product, today) {
    const initial = restartedFields(product, today);
    const title = 'Back in your routine';
    return initial.id === product.id
      ? {
          title,
          text: 'It was stopped only today, so this course carries on without a break.',
          submit: 'Carry on',
          initial,
        }
      : {
          title,
          text: 'This begins a new course. The earlier dates stay on record, and any reminders resume.',
          submit: 'Start new course',
          initial,
          fields: (form) => <FormDate form={form} name="startDate" />,
        };
  },
};

interface ChangeProductSheetProps {
  change: Change;
  product: Product;
  products: readonly Product[];
  onSaved(product: Product): void;
  onClose(): void;
}

/** Each change to a product is the same form, showing only the fields that it is about. */
export function ChangeProductSheet(props: ChangeProductSheetProps) {
  const { change, product, products, onSaved, onClose } = props;
  const { title, text, submit, initial, fields } = CHANGES[change](product, useToday());
  const form = useProductForm(products, initial, onSaved);
  return (
    <Sheet
      title={title}
      tall={change === 'edit'}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={<SaveProduct form={form} label={submit} />}
    >
      {text !== undefined && <Text className="text-muted">{text}</Text>}
      {fields?.(form)}
    </Sheet>
  );
}
