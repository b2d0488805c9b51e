import { useNavigation } from '@react-navigation/native';
import type { Day } from '@/domain/day';
import { usePaidOpen } from '@/stores/access';
import { comparisonQuery } from '@/stores/comparison.store';
import { photoQuery } from '@/stores/photo.store';
import { useReadAhead } from '@/stores/query';

/** The pair and its photos are read first, so that Compare is built once and slides in whole. */
export function useOpenCompare() {
  const navigation = useNavigation();
  const readAhead = useReadAhead();
  const isOpen = usePaidOpen();

  async function prepare(dates: Day[]) {
    const pair = (await readAhead(comparisonQuery({ dates })))?.comparison;
    await Promise.all(
      [pair?.before.photo, pair?.after.photo].map(
        (photo) => photo && readAhead(photoQuery(photo.filePath, 'full')),
      ),
    );
  }

  return async (date?: Day) => {
    if (isOpen) await prepare(date ? [date] : []);
    if (navigation.isFocused()) navigation.navigate('Compare', date ? { date } : undefined);
  };
}
