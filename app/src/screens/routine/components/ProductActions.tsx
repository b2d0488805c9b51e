import CircleStop from 'lucide-react-native/icons/circle-stop';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { ListRow, ListSection } from '@/components/List';
import { isInUse, type Product } from '@/domain/product';
import type { Change } from '../ChangeProduct.sheet';
import { useDeleteProduct } from '../hooks/useDeleteProduct';

interface ProductActionsProps {
  product: Product;
  /** Newest first. */
  courses: readonly Product[];
  onChange(change: Change): void;
}

export function ProductActions({ product, courses, onChange }: ProductActionsProps) {
  const askToDelete = useDeleteProduct(product, courses, () => onChange('stop'));
  return (
    <ListSection>
      {isInUse(product) && (
        <ListRow
          icon={CircleStop}
          title="Stop using"
          description="Sets an end date and keeps its record"
          onPress={() => onChange('stop')}
        />
      )}
      {!isInUse(product) && product === courses[0] && (
        <ListRow
          icon={RotateCcw}
          title="Start again"
          description="Earlier dates stay on record"
          onPress={() => onChange('restart')}
        />
      )}
      <ListRow icon={Trash} tone="danger" title="Delete product" onPress={askToDelete} />
    </ListSection>
  );
}
