import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import type { DayRange } from '@/domain/day';
import { counted } from '@/domain/format';
import { rangeRefusal, REPORT_DAYS } from '@/domain/report/range';
import { RangeSheet } from '@/features/range/Range.sheet';
import { Page } from '@/layouts/Page.layout';
import { useFormat } from '@/stores/context';
import { usePdf } from '@/stores/pdf.store';
import { PdfActions } from './components/PdfActions';
import { PdfOptions } from './components/PdfOptions';
import { PdfStage } from './components/PdfStage';
import { usePdfOrder } from './hooks/usePdfOrder';

const SHORTCUTS = [30, 90, 180, REPORT_DAYS];

export function PdfScreen({ route }: StaticScreenProps<DayRange>) {
  const navigation = useNavigation();
  const [choosingDates, setChoosingDates] = useState(false);
  const options = usePdfOrder(route.params);
  const { range } = options.order;
  const { query, ready } = usePdf(options.order);
  const progress = query.isFetching ? 'Making the PDF…' : '';
  const status = ready ? `${counted(ready.pageCount, 'page')} · ${ready.paper.name}` : progress;
  const obstacle =
    rangeRefusal(range)?.message ??
    (query.data === null && !query.isFetching ? 'No days were logged in this period.' : null);

  function setRange(dates: DayRange) {
    setChoosingDates(false);
    navigation.dispatch(CommonActions.setParams(dates));
  }
  const chooseDates = () => setChoosingDates(true);

  return (
    <>
      <Page
        title="PDF"
        subtitle={useFormat().range(range)}
        actions={<IconButton icon={CalendarRange} label="Change dates" onPress={chooseDates} />}
        scroll={obstacle !== null}
        footer={obstacle === null && <PdfActions made={ready} />}
      >
        {obstacle === null ? (
          <>
            <PdfStage query={query} />
            <PdfOptions {...options} status={status} onRange={setRange} />
          </>
        ) : (
          <EmptyState
            icon={CalendarSearch}
            title="No PDF for these dates"
            text={obstacle}
            action={{ label: 'Choose other dates', onPress: chooseDates }}
          />
        )}
      </Page>
      {choosingDates && (
        <RangeSheet
          initial={range}
          shortcuts={SHORTCUTS}
          limit={REPORT_DAYS}
          onChoose={setRange}
          onClose={() => setChoosingDates(false)}
        />
      )}
    </>
  );
}
