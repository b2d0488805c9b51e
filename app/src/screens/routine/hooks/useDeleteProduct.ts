import { useNavigation } from '@react-navigation/native';
import { useAsk } from '@/components/ask';
import { useToast } from '@/components/toast';
import { counted } from '@/domain/format';
import { isInUse, type Product } from '@/domain/routine/product';
import { useCountDaysListing, useDeleteCourses } from '@/stores/routine.store';
import { useOneAtATime } from './useOneAtATime';

const STOP = { label: 'Stop instead', variant: 'primary', answer: 'stop' } as const;
const CANCEL = { label: 'Cancel', variant: 'tertiary', answer: null } as const;
const deleting = (label: string, answer: 'course' | 'all') =>
  ({ label, variant: 'danger-soft', answer }) as const;

function warning(listedDays: number, canStop: boolean): string {
  if (listedDays === 0) return 'Deleting removes it from your record, and can’t be undone.';
  const kept = `It is listed on ${counted(listedDays, 'logged day')}, which will keep its name.`;
  const loss = 'Reports for those days still show it. It leaves your routine for good.';
  return `${kept} ${loss}${canStop ? ' Stopping it keeps everything.' : ''}`;
}

/** Asks before deleting, and offers to stop a product that entries list. */
export function useDeleteProduct(
  product: Product,
  courses: readonly Product[],
  onStop: () => void,
) {
  const navigation = useNavigation();
  const ask = useAsk();
  const toast = useToast();
  const count = useCountDaysListing();
  const remove = useDeleteCourses();

  async function decide() {
    const listedDays = await count.mutateAsync(courses.map(({ id }) => id));
    const canStop = listedDays > 0 && isInUse(product);
    const answer = await ask({
      title: 'Delete this product?',
      text: warning(listedDays, canStop),
      choices: [
        ...(canStop ? [STOP] : []),
        ...(courses.length > 1
          ? [deleting('Delete this course', 'course'), deleting('Delete every course', 'all')]
          : [deleting('Delete', 'all')]),
        CANCEL,
      ],
    });
    if (answer === null) return;
    if (answer === 'stop') return onStop();
    navigation.goBack();
    await remove.mutateAsync(answer === 'all' ? courses : [product]);
    toast(answer === 'all' ? 'Product deleted' : 'Course deleted');
  }

  return useOneAtATime(decide);
}
