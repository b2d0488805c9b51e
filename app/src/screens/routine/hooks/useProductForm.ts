import { useForm } from 'react-hook-form';
import { upcomingAlerts } from '@/domain/routine/expiry';
import { isInUse, type Product } from '@/domain/routine/product';
import { productFormSchema, type ProductFields } from '@/domain/routine/product-form';
import { useAskForNotifications } from '@/features/reminders/useNotificationPermission';
import { schemaResolver } from '@/lib/schema-resolver';
import { useToday } from '@/stores/clock';
import { useDevice } from '@/stores/context';
import { useSaveProduct } from '@/stores/routine.store';
import { useOneAtATime } from './useOneAtATime';

export type ProductForm = ReturnType<typeof useProductForm>;

export function useProductForm(
  products: readonly Product[],
  initial: ProductFields,
  onSaved: (product: Product) => void,
) {
  const { system } = useDevice();
  const today = useToday();
  const save = useSaveProduct();
  const askForNotifications = useAskForNotifications();
  const form = useForm({
    resolver: schemaResolver(productFormSchema(products, today)),
    defaultValues: initial,
  });

  const submit = useOneAtATime(
    form.handleSubmit(async (fields) => {
      const product = await save.mutateAsync(fields);
      system.haptic('success');
      onSaved(product);
      if (isInUse(product) && upcomingAlerts(product, new Date()).length > 0)
        await askForNotifications();
    }),
  );

  const { isDirty, errors, submitCount } = form.formState;
  return {
    control: form.control,
    isDirty,
    /** Saving was tried, and a field still needs a change. */
    isRefused: submitCount > 0 && Object.keys(errors).length > 0,
    failure: save.error,
    submit,
    /** Dates depend on each other, so they are checked again along with whatever changed. */
    change(changes: Partial<ProductFields>) {
      const before = form.getValues();
      form.reset(
        { ...before, ...changes },
        {
          keepDefaultValues: true,
          keepErrors: true,
          keepIsSubmitted: true,
          keepSubmitCount: true,
          keepFieldsRef: true,
        },
      );
      void form.trigger(submitCount > 0 ? undefined : ['startDate', 'endDate', 'openedDate']);
    },
  };
}
