import Barcode from 'lucide-react-native/icons/barcode';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanText from 'lucide-react-native/icons/scan-text';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { useConcealed } from '@/components/concealment';
import { IconWell } from '@/components/Icon';
import { Heading, Text } from '@/components/Text';
import { CameraAccess } from '@/features/camera/CameraAccess';
import { useDevice } from '@/stores/context';
import type { Way } from '../hooks/useAddProduct';

interface ScanTabProps {
  /** A barcode just read that no product has. */
  newBarcode: string | null;
  onScan(digits: string): void;
  onContinue(way: Way): void;
  onScanAgain(): void;
}

export function ScanTab({ newBarcode, onScan, onContinue, onScanAgain }: ScanTabProps) {
  const { BarcodeScanner } = useDevice().views;
  const concealed = useConcealed();

  if (newBarcode === null) {
    return (
      <CameraAccess purpose="scan a barcode">
        <View className="aspect-square overflow-hidden rounded-3xl bg-black">
          {!concealed && <BarcodeScanner onScan={onScan} />}
          <View className="pointer-events-none absolute inset-0 items-center justify-center">
            <View className="h-3/5 w-5/6 rounded-3xl border-2 border-white" />
          </View>
        </View>
        <View className="gap-1">
          <Heading className="text-center">Hold the barcode in the frame</Heading>
          <Text variant="small" className="text-center text-muted">
            It is matched with your own products, on this phone. Nothing is looked up online.
          </Text>
        </View>
      </CameraAccess>
    );
  }
  return (
    <>
      <View className="items-center gap-2 rounded-3xl bg-surface-secondary px-4 py-6">
        <IconWell icon={Barcode} size={64} round />
        <Heading variant="section" className="text-center">
          New barcode
        </Heading>
        <Text variant="label" className="max-w-full tracking-widest tabular-nums">
          {newBarcode}
        </Text>
        <Text variant="small" className="text-center text-muted">
          It stays with this product, so the next scan fills everything in. Now add its name.
        </Text>
      </View>
      <View className="gap-2">
        <Button icon={ScanText} label="Read the label" onPress={() => onContinue('label')} />
        <Button
          icon={Keyboard}
          label="Type the details"
          variant="tertiary"
          onPress={() => onContinue('type')}
        />
        <Button label="Scan again" variant="ghost" onPress={onScanAgain} />
      </View>
    </>
  );
}
