import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import type { Product } from '@/domain/routine/product';
import { LabelReader } from '@/features/ai/LabelReader';
import { SaveProduct } from './components/SaveProduct';
import { useAddProduct } from './hooks/useAddProduct';
import { ScanTab } from './tabs/Scan.tab';
import { TypeTab } from './tabs/Type.tab';

const WAYS = [
  { value: 'scan', label: 'Scan' },
  { value: 'label', label: 'Label' },
  { value: 'type', label: 'Type' },
] as const;

interface AddProductSheetProps {
  products: readonly Product[];
  onClose(): void;
}

export function AddProductSheet({ products, onClose }: AddProductSheetProps) {
  const { form, way, setWay, source, scanned, labelRead, forgetScan } = useAddProduct(
    products,
    onClose,
  );
  return (
    <Sheet
      tall
      title="New product"
      unsaved={form.isDirty}
      onClose={onClose}
      footer={way === 'type' && <SaveProduct form={form} label="Save product" />}
    >
      <Segmented role="tab" label="How to add it" options={WAYS} value={way} onChange={setWay} />
      {way === 'scan' && (
        <ScanTab
          newBarcode={source?.kind === 'new-barcode' ? source.barcode : null}
          onScan={scanned}
          onContinue={setWay}
          onScanAgain={forgetScan}
        />
      )}
      {way === 'label' && <LabelReader onRead={labelRead} />}
      {way === 'type' && <TypeTab form={form} source={source} onStartOver={forgetScan} />}
    </Sheet>
  );
}
