import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Disclaimer } from '@/components/Disclaimer';
import { Notice } from '@/components/Notice';
import { isInUse } from '@/domain/routine/product';
import { ProductFormFields } from '../components/ProductFormFields';
import type { Source } from '../hooks/useAddProduct';
import type { ProductForm } from '../hooks/useProductForm';

interface TypeTabProps {
  form: ProductForm;
  source: Source | null;
  onStartOver(): void;
}

export function TypeTab({ form, source, onStartOver }: TypeTabProps) {
  return (
    <>
      {source?.kind === 'known-barcode' && (
        <Notice
          icon={ScanBarcode}
          text={
            isInUse(source.product)
              ? 'This product is already in your routine, so saving updates it. For a new pack, change the day it was opened.'
              : 'You have used this product before. Saving starts it again, and its earlier dates stay on record.'
          }
          action={{ label: 'Add a different product', onPress: onStartOver }}
        />
      )}
      {source?.kind === 'label' && (
        <>
          <Notice
            icon={Sparkles}
            text="AI read this from the label and can make mistakes. Check the name and brand before you save."
          />
          <Disclaimer />
        </>
      )}
      <ProductFormFields form={form} />
    </>
  );
}
