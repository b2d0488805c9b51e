import CircleStop from 'lucide-react-native/icons/circle-stop';
import Trash from 'lucide-react-native/icons/trash';
import { ListRow, ListSection } from '@/components/List';
import { isInUse, type Product } from '@/domain/routine/product';
import { useDeleteProduct } from '../hooks/useDeleteProduct';

interface ProductActionsProps {
  product: Product;
  courses: readonly Product[];
  onStop(): void;
}

export function ProductActions({ product, courses, onStop }: ProductActionsProps) {
  const askToDelete = useDeleteProduct(product, courses, onStop);
  return (
    <ListSection>
      {isInUse(product) && (
        <ListRow
          icon={CircleStop}
          title="Mark as stopped"
          description="Sets an end date and keeps its record"
          onPress={onStop}
        />
      )}
      <ListRow icon={Trash} tone="danger" title="Delete product" onPress={askToDelete} />
    </ListSection>
  );
}
