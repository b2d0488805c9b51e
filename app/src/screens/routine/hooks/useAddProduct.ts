import { useState } from 'react';
import { useToast } from '@/components/toast';
import { barcodeDigits, productWithBarcode } from '@/domain/routine/barcode';
import type { Product } from '@/domain/routine/product';
import { blankFields, restartedFields } from '@/domain/routine/product-form';
import { useToday } from '@/stores/clock';
import { useDevice } from '@/stores/context';
import { useProductForm } from './useProductForm';

export type Way = 'scan' | 'label' | 'type';

/** What last filled in the form. */
export type Source =
  | { kind: 'new-barcode'; barcode: string }
  | { kind: 'known-barcode'; product: Product }
  | { kind: 'label' };

/** One form that all three ways fill in, so that nothing is lost between them. */
export function useAddProduct(products: readonly Product[], onSaved: () => void) {
  const { system } = useDevice();
  const today = useToday();
  const toast = useToast();
  const [way, setWay] = useState<Way>('type');
  const [source, setSource] = useState<Source | null>(null);
  const form = useProductForm(products, blankFields(today), () => {
    toast('Saved to your routine');
    onSaved();
  });

  // A known barcode ties the form to that product, which another pack must not overwrite.
  const untied = source?.kind === 'known-barcode' ? blankFields(today) : {};

  return {
    form,
    way,
    setWay,
    source,
    scanned(text: string) {
      const barcode = barcodeDigits(text);
      const product = productWithBarcode(products, barcode);
      system.haptic('success');
      form.change(product ? restartedFields(product, today) : { ...untied, barcode });
      setSource(product ? { kind: 'known-barcode', product } : { kind: 'new-barcode', barcode });
      if (product) setWay('type');
    },
    labelRead({ name, brand }: { name: string; brand: string | null }) {
      form.change({ ...untied, name, ...(brand !== null && { brand }) });
      setSource({ kind: 'label' });
      setWay('type');
    },
    forgetScan() {
      form.change({ ...untied, barcode: '' });
      setSource(null);
    },
  };
}
