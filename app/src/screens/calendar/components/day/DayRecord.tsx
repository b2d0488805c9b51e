import { memo } from 'react';
import { Card } from '@/components/Card';
import { Follows } from '@/components/Deferred';
import { Text } from '@/components/Text';
import { cycleDayOf } from '@/domain/cycle/cycle';
import type { LoggedDay } from '@/domain/entry';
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
  const { date, note, photos } = day;
  const score = <DayScore day={day} />;

  return (
    <>
      <DayPhotos date={date} photos={photos} />
      {photos.length > 0 ? <Follows>{score}</Follows> : score}
      <Follows>
        <DayProducts day={day} products={products} />
        {note !== '' && (
          <Card title="Note" className="gap-1">
            <Text>{note}</Text>
          </Card>
        )}
        <Conditions day={day} cycleDay={cycleDayOf(cycles, date)} />
        <PhotoDescription day={day} />
      </Follows>
    </>
  );
});
