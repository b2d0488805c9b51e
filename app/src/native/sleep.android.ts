import { subDays } from 'date-fns/subDays';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType as Stage,
  type RecordResult,
} from 'react-native-health-connect';
import type { Sleep, SleepInterval } from '@/ports/sleep';

const ACCESS = { accessType: 'read', recordType: 'SleepSession' } as const;

const isSleepAccess = ({ accessType, recordType }: { accessType: string; recordType: string }) =>
  accessType === ACCESS.accessType && recordType === ACCESS.recordType;

async function connect(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

function timeAsleep(session: RecordResult<'SleepSession'>): SleepInterval[] {
  const asleep: number[] = [Stage.SLEEPING, Stage.LIGHT, Stage.DEEP, Stage.REM];
  const stages = session.stages?.filter(({ stage }) => stage !== Stage.UNKNOWN) ?? [];
  const spans =
    stages.length > 0 ? stages.filter(({ stage }) => asleep.includes(stage)) : [session];
  return spans.map((span) => ({
    start: Date.parse(span.startTime),
    end: Date.parse(span.endTime),
  }));
}

export const sleep: Sleep = {
  storeName: 'Health Connect',

  hasAccess: async () => (await connect()) && (await getGrantedPermissions()).some(isSleepAccess),

  async requestAccess() {
    if (!(await connect())) return 'unavailable';
    return (await requestPermission([ACCESS])).some(isSleepAccess) ? 'granted' : 'denied';
  },

  async asleep(from, to) {
    if (!(await sleep.hasAccess())) return [];
    // A day wider, so that a session which began before the range is found too.
    const timeRangeFilter = {
      operator: 'between',
      startTime: subDays(from, 1).toISOString(),
      endTime: to.toISOString(),
    } as const;
    const intervals: SleepInterval[] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords('SleepSession', { timeRangeFilter, pageToken });
      intervals.push(...page.records.flatMap(timeAsleep));
      pageToken = page.pageToken;
    } while (pageToken);
    return intervals.filter(({ start, end }) => end > from.getTime() && start < to.getTime());
  },
};
