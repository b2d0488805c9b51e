import fc from 'fast-check';
import { addDays, dayOf } from '@/domain/day';
import { Problem } from '@/domain/problem';
import { planNotifications } from '@/domain/routine/notification-plan';
import { CATEGORIES, isInUse, latestCourses, type Product } from '@/domain/routine/product';
import { blankFields, fieldsOf, restartedFields } from '@/domain/routine/product-form';
import { WEEKDAYS, type Reminder } from '@/domain/routine/reminder';
import { allotSlots, liveReminders, type Routine } from '@/domain/routine/reminder-slots';
import { manyTimes } from '@/domain/routine/testing/routine';
import type { LocalNotification } from '@/ports/notifications';
import { readRoutine } from '@/storage/queries/reminders';
import { openTestSession } from '@skin-diary/stand-ins/testing';
import { setClock, setTimeZone } from '@skin-diary/stand-ins/testing/clock';
import type { Session } from '../session';
import { updateSettings } from '../settings';
import { deleteCourses, saveProduct } from './products';
import { deleteReminder, saveReminder } from './reminders';
import { onPlanChange, reconcileSchedule } from './schedule';

const step = fc.record({
  edit: fc.noBias(fc.nat()),
  pick: fc.nat(),
  days: fc.nat(120),
  paoMonths: fc.integer({ min: 1, max: 36 }).map(String),
  category: fc.constantFrom(...CATEGORIES),
  times: fc.subarray(['02:30', '21:00', ...manyTimes(10)], { minLength: 1, maxLength: 6 }),
  weekdays: fc.oneof(fc.constant(WEEKDAYS), fc.subarray(WEEKDAYS, { minLength: 1 })),
  on: fc.boolean(),
  zone: fc.constantFrom('Europe/Berlin', 'Pacific/Auckland', 'America/Los_Angeles'),
});

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

function editsFor(session: Session, input: Step, product?: Product, reminder?: Reminder) {
  const { days, paoMonths, category, times, weekdays, on, zone } = input;
  const now = new Date();
  const today = dayOf(now);
  const pack = { openedDate: addDays(today, -days), paoMonths, category };
  const returnAfter = (away: () => unknown) => () => (away(), reconcileSchedule(session));
  const remind = (productId: string) => () =>
    saveReminder(session, { id: null, productId, times, weekdays, enabled: true });

  return [
    () => saveProduct(session, { ...blankFields(today), name: 'Added', ...pack }, now),
    () => updateSettings(session, { logReminderTime: on ? times[0] : null }),
    () => updateSettings(session, { medicationNamesShown: on }),
    returnAfter(() => setClock(Date.now() + days * 7 * 3_600_000)),
    returnAfter(() => setTimeZone(zone)),
    ...(product
      ? [
          () => saveProduct(session, { ...fieldsOf(product), ...pack }, now),
          () => saveProduct(session, { ...fieldsOf(product), endDate: today }, now),
          () => saveProduct(session, restartedFields(product, today), now),
          () => deleteCourses(session, [product], now),
          ...[1, 2, 3, 4].map(() => remind(product.id)),
        ]
      : []),
    ...(reminder
      ? [
          () => saveReminder(session, { ...reminder, times, weekdays }),
          () => saveReminder(session, { ...reminder, enabled: !reminder.enabled }),
          () => deleteReminder(session, reminder.id),
        ]
      : []),
  ];
}

const byId = (all: LocalNotification[]) => [...all].sort((a, b) => a.id.localeCompare(b.id));

function expectInStep(routine: Routine, pending: LocalNotification[]) {
  expect(byId(pending)).toEqual(byId(planNotifications(routine, new Date()).notifications));
  expect(pending.length).toBeLessThanOrEqual(50);
  expect(pending.filter(({ repeat }) => repeat).length).toBeLessThanOrEqual(44);

  // Without the plan's help: each moment of the week that is wanted rings once, and no other does.
  const { leftOut } = allotSlots(routine);
  const live = liveReminders(routine).filter((reminder) => !leftOut.includes(reminder));
  const momentsOf = ({ times, weekdays }: Pick<Reminder, 'times' | 'weekdays'>) =>
    times.flatMap((time) => weekdays.map((weekday) => `${weekday} ${time}`));
  const ringing = ({ id, repeat }: LocalNotification) =>
    repeat && id !== 'log'
      ? momentsOf({ times: [repeat.time], weekdays: repeat.weekday ? [repeat.weekday] : WEEKDAYS })
      : [];
  expect(pending.flatMap(ringing).sort()).toEqual([...new Set(live.flatMap(momentsOf))].sort());

  for (const reminder of routine.reminders) {
    const wanted = live.includes(reminder) ? momentsOf(reminder) : [];
    const carriers = pending.filter((one) => ringing(one).some((at) => wanted.includes(at)));
    expect([...reminder.notificationIds].sort()).toEqual(carriers.map(({ id }) => id).sort());
  }
  const inUse = routine.products.filter(isInUse).map(({ id }) => id);
  expect(
    pending.filter(({ target }) => 'productId' in target && !inUse.includes(target.productId)),
  ).toEqual([]);
}

test('after any edits, what is scheduled equals the plan', async () => {
  const reached = { full: false, refusal: false };

  async function run(packs: number, steps: Step[]) {
    setTimeZone('Europe/Berlin');
    setClock('2027-03-20T12:00');
    const session = await openTestSession();
    const runs: Promise<void>[] = [];
    onPlanChange(session, () => void runs.push(reconcileSchedule(session)));
    await session.seed({
      products: Array(packs).fill({ name: 'Seeded', openedDate: '2027-03-01', paoMonths: 6 }),
    });

    let routine = await session.diary.read(readRoutine);
    for (const input of steps) {
      const one = <T>(list: readonly T[], index = input.pick) => list[index % list.length];
      const product = one(latestCourses(routine.products).slice(-3));
      const edit = one(editsFor(session, input, product, one(routine.reminders)), input.edit)!;
      await edit().catch((error) => {
        if (!(error instanceof Problem)) throw error;
        reached.refusal ||= error.message.includes('won’t fit');
      });
      await Promise.all(runs.splice(0));

      routine = await session.diary.read(readRoutine);
      const pending = await session.device.notifications.pending();
      expectInStep(routine, pending);
      reached.full ||= pending.length === 50;
    }
    session.dispose();
  }

  const steps = fc.array(step, { minLength: 1, maxLength: 40, size: 'max' });
  await fc.assert(fc.asyncProperty(fc.constantFrom(1, 15), steps, run), { seed: 6, numRuns: 30 });
  expect(reached).toEqual({ full: true, refusal: true });
});
