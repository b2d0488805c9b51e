import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { DayRange } from '@/domain/day';
import { FREE_REPORT_DAYS, isLongReport, reportRangeOf } from '@/domain/report/range';
import { usePaidOpen } from '@/stores/access';
import { useToday } from '@/stores/clock';

/** The range lives in the route, where the paid gate reads it. */
export function useReportRange(params: Partial<DayRange> | undefined) {
  const navigation = useNavigation();
  const paidOpen = usePaidOpen();
  return {
    range: reportRangeOf(params, useToday()),
    freeLimit: paidOpen ? undefined : FREE_REPORT_DAYS,
    /** A locked range opens on top, so that Back leaves the paywall for the free summary. */
    choose: (range: DayRange) =>
      navigation.dispatch(
        isLongReport(range) && !paidOpen
          ? StackActions.push('Reports', range)
          : CommonActions.setParams(range),
      ),
  };
}
