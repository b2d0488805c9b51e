import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { cycleDayOf } from '@/domain/cycle';
import type { LoggedDay } from '@/domain/entry';
import { usePaidOpen } from '@/stores/access';
import type { Backdrop } from '@/stores/calendar.store';
import { Conditions } from './Conditions';
import { DayPhotos } from './DayPhotos';
import { DayProducts } from './DayProducts';
import { DayScore } from './DayScore';
import { PhotoDescription } from './PhotoDescription';

/** All that a day holds. What wasn't recorded is left out. */
export const DayRecord = memo(function DayRecord({
  day,
  products,
  cycles,
}: Backdrop & { day: LoggedDay }) {
  const navigation = useNavigation();
  const { date, note, photos } = day;

  return (
    <>
      <DayPhotos date={date} photos={photos} />
      <DayScore day={day} />
      {note !== '' && (
        <Card title="Note" className="gap-1">
          <Text>{note}</Text>
        </Card>
      )}
      <DayProducts day={day} products={products} />
      <Conditions day={day} cycleDay={cycleDayOf(cycles, date)} />
      <Button
        label="Compare with…"
        variant="secondary"
        icon={usePaidOpen() ? Columns2 : Lock}
        onPress={() => navigation.navigate('Compare', { date })}
      />
      <PhotoDescription day={day} />
    </>
  );
});
