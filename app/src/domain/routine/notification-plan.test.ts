import { setTimeZone } from '@skin-diary/stand-ins/testing/clock';
import { planNotifications } from './notification-plan';
import { allotSlots, fits, type Routine } from './reminder-slots';
import { aProduct, aReminder, aRoutine, manyTimes } from './testing/routine';

const THURSDAY = '2027-01-07T12:00';
const plan = (routine: Routine, now: string | number = THURSDAY) =>
  planNotifications(routine, new Date(now)).notifications;
const moments = (routine: Routine, now?: string) =>
  plan(routine, now).map(({ at }) => new Date(at));
const local = (...times: string[]) => times.map((time) => new Date(time));

describe('expiry alerts', () => {
  const opened = (openedDate: string) => aRoutine([aProduct({ openedDate, paoMonths: 6 })]);

  test.each(['Pacific/Auckland', 'Europe/Berlin', 'America/Los_Angeles'])(
    'come at 09:00, 14 days before and on the day, in %s',
    (zone) => {
      setTimeZone(zone);
      expect(moments(opened('2027-08-31'), '2027-08-31T20:00')).toEqual(
        local('2028-02-15T09:00', '2028-02-29T09:00'),
      );
    },
  );

  test('an expiry in 5 days has only the alert on the day', () => {
    expect(moments(opened('2026-07-12'))).toEqual(local('2027-01-12T09:00'));
  });

  test('an alert whose moment has passed is not planned', () => {
    expect(plan(opened('2026-07-07'), '2027-01-07T08:59')).toHaveLength(1);
    expect(plan(opened('2026-07-07'), '2027-01-07T09:00')).toEqual([]);
    expect(plan(opened('2026-06-01'))).toEqual([]);
  });

  test.each([
    { endDate: '2027-01-07' },
    { deletedAt: '2027-01-07T10:00:00.000Z' },
    { openedDate: null },
    { paoMonths: null },
  ])('there are none with %o', (change) => {
    const product = aProduct({ openedDate: '2027-01-07', paoMonths: 6, ...change });
    expect(plan(aRoutine([product]))).toEqual([]);
  });
});

describe('reminders', () => {
  const cream = aProduct({ name: 'Cream' });
  const serum = aProduct({ name: 'Serum' });

  test('5 products at the same 2 times make 2 daily notifications', () => {
    const products = [...'ABCDE'].map((name) => aProduct({ name }));
    const reminders = products.map((product) => aReminder(product, { times: ['08:00', '21:00'] }));
    const shared = { body: 'A, B, C, D, E', target: { screen: 'today' } };
    expect(plan(aRoutine(products, reminders))).toMatchObject([
      { ...shared, repeat: { time: '08:00', weekday: null }, at: +new Date('2027-01-08T08:00') },
      { ...shared, repeat: { time: '21:00', weekday: null }, at: +new Date('2027-01-07T21:00') },
    ]);
  });

  test('weekday 1 is Monday and 7 is Sunday', () => {
    const routine = aRoutine([cream], [aReminder(cream, { weekdays: [1, 7] })]);
    expect(moments(routine)).toEqual(local('2027-01-11T21:00', '2027-01-10T21:00'));
    expect(plan(routine)[0]?.target).toEqual({ screen: 'product', productId: cream.id });
  });

  test('each moment has one notification, which names only what is due', () => {
    const reminders = [aReminder(cream), aReminder(serum, { weekdays: [2] })];
    expect(plan(aRoutine([cream, serum], reminders)).map(({ body }) => body)).toEqual([
      'Cream',
      'Cream, Serum',
      ...Array(5).fill('Cream'),
    ]);
  });

  test('overlapping reminders for one product come once', () => {
    const reminders = [aReminder(cream), aReminder(cream, { weekdays: [2] })];
    expect(plan(aRoutine([cream], reminders))).toMatchObject([{ body: 'Cream' }]);
  });

  test('none is planned when it is off, or its product is stopped', () => {
    const stopped = aProduct({ endDate: '2027-01-07' });
    const reminders = [aReminder(cream, { enabled: false }), aReminder(stopped)];
    expect(plan(aRoutine([cream, stopped], reminders))).toEqual([]);
  });

  test('the reminder to log opens Today', () => {
    expect(plan(aRoutine([], [], { logReminderTime: '20:30' }))).toMatchObject([
      { target: { screen: 'today' }, repeat: { time: '20:30', weekday: null } },
    ]);
  });
});

describe('clock changes', () => {
  const cream = aProduct();
  function deliveries(time: string, from: string) {
    const routine = aRoutine([cream], [aReminder(cream, { times: [time] })]);
    let now = Date.parse(from);
    return [1, 2, 3].map(() => new Date((now = plan(routine, now)[0]!.at)));
  }

  test('02:30 comes at 03:30 on the day that skips it', () => {
    setTimeZone('Europe/Berlin');
    expect(deliveries('02:30', '2027-03-27T00:00')).toEqual(
      local('2027-03-27T02:30+01:00', '2027-03-28T03:30+02:00', '2027-03-29T02:30+02:00'),
    );
  });

  test('02:30 comes once on the day that has it twice', () => {
    setTimeZone('Europe/Berlin');
    expect(deliveries('02:30', '2027-10-30T00:00')).toEqual(
      local('2027-10-30T02:30+02:00', '2027-10-31T02:30+02:00', '2027-11-01T02:30+01:00'),
    );
  });
});

describe('medication', () => {
  const pill = aProduct({
    name: 'Isotretinoin',
    brand: 'Northfield',
    category: 'medication',
    openedDate: '2027-01-01',
    paoMonths: 3,
  });
  const cream = aProduct({ name: 'Cream' });
  const reminders = [aReminder(pill, { times: ['08:00', '21:00'] }), aReminder(cream)];

  test('is neither named nor hinted at', () => {
    const planned = plan(aRoutine([pill, cream], reminders));
    expect(planned.map(({ body }) => body)).toEqual([
      'You set a reminder for 1 item.',
      'Cream and 1 more item',
      'An item in your routine reaches the end of its period after opening in 14 days.',
      'An item in your routine reaches the end of its period after opening today.',
    ]);
    expect(JSON.stringify(planned)).not.toMatch(/isotretinoin|northfield|medic/i);
  });

  test('is named once names are switched on', () => {
    const planned = plan(aRoutine([pill, cream], reminders, { medicationNamesShown: true }));
    expect(planned.filter(({ body }) => body.includes('Isotretinoin'))).toHaveLength(4);
  });
});

describe('the phone’s limit', () => {
  const cream = aProduct();
  const taking = (count: number, hour?: string) =>
    aReminder(cream, { times: manyTimes(count, hour) });

  test('44 reminders leave room for the 6 nearest alerts', () => {
    const packs = [9, 2, 7, 1, 3].map((paoMonths) =>
      aProduct({ openedDate: '2027-01-07', paoMonths }),
    );
    const routine = aRoutine([cream, ...packs], [taking(44)]);
    expect(plan(routine).filter(({ repeat }) => repeat)).toHaveLength(44);
    expect(moments(routine).slice(44)).toEqual(
      local(
        ...['01-24', '02-07', '02-21', '03-07', '03-24', '04-07'].map((day) => `2027-${day}T09:00`),
      ),
    );
  });

  test('a reminder that doesn’t fit is left out whole, and later ones still get their turn', () => {
    const reminders = [taking(42), taking(3, '11'), taking(2, '12')];
    const routine = aRoutine([cream], reminders, { logReminderTime: '20:00' });
    expect(allotSlots(routine)).toMatchObject({ leftOut: [reminders[1]], hasRoomToLog: false });
    expect(plan(routine).map(({ repeat }) => repeat?.time)).toEqual([
      ...manyTimes(42),
      ...manyTimes(2, '12'),
    ]);
  });

  test('the 44th fits and the 45th doesn’t, counting the reminder to log', () => {
    const routine = aRoutine([cream], [taking(42)], { logReminderTime: '20:00' });
    expect(fits(routine, taking(1, '11'))).toBe(true);
    expect(fits(routine, taking(2, '11'))).toBe(false);
    expect(fits(routine, taking(12))).toBe(true);
  });

  test('a routine that is over the limit can be cut down step by step', () => {
    const extra = taking(5, '11');
    const routine = aRoutine([cream], [taking(44), extra]);
    expect(fits(routine, { ...extra, times: manyTimes(4, '11') })).toBe(true);
    expect(fits(routine, { ...extra, enabled: false })).toBe(true);
  });
});
