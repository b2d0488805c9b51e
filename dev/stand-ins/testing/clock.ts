import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process.env`, and only the real one moves the time zone.
const { env } = runInThisContext('process') as NodeJS.Process;
const homeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
  env.TZ = homeZone;
  jest.useRealTimers();
});

/** Moves the phone to an IANA time zone until the test ends. */
export function setTimeZone(zone: string): void {
  env.TZ = zone;
}

/** Stops the phone's clock at a moment until the test ends. Timers keep running. */
export function setClock(moment: string | number | Date): Date {
  jest.useFakeTimers({
    now: new Date(moment),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
  return new Date();
}
