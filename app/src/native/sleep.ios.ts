import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis as Stage,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import type { Sleep } from '@/ports/sleep';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const ACCESS = { toRead: [SLEEP] } as const;

const isAsleep = (stage: Stage) =>
  [Stage.asleepUnspecified, Stage.asleepCore, Stage.asleepDeep, Stage.asleepREM].includes(stage);

export const sleep: Sleep = {
  storeName: 'Apple Health',

  hasAccess: async () =>
    (await isHealthDataAvailableAsync()) &&
    (await getRequestStatusForAuthorization(ACCESS)) === AuthorizationRequestStatus.unnecessary,

  async requestAccess() {
    if (!(await isHealthDataAvailableAsync())) return 'unavailable';
    return (await requestAuthorization(ACCESS)) ? 'granted' : 'denied';
  },

  async asleep(from, to) {
    // HealthKit fails a query for a type that it hasn't been asked about.
    if (!(await sleep.hasAccess())) return [];
    const samples = await queryCategorySamples(SLEEP, {
      filter: { date: { startDate: from, endDate: to } },
      limit: 0,
    });
    return samples
      .filter(({ value }) => isAsleep(value))
      .map(({ startDate, endDate }) => ({ start: startDate.getTime(), end: endDate.getTime() }));
  },
};
