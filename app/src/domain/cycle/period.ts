import { z } from 'zod';
import { addDays, daySchema, NOT_YET, type Day, type DayRange } from '../day';
import type { Format } from '../format';

export const periodSchema = z.object({
  id: z.uuid(),
  startDate: daySchema,
  endDate: daySchema.nullable(),
});

export type PeriodLog = z.infer<typeof periodSchema>;

/** `id` is `null` for a new period. */
export type PeriodFields = Omit<PeriodLog, 'id'> & { id: string | null };

export const DEFAULT_PERIOD_DAYS = 5;

/** From the start to the logged end, or to the fifth day. */
export function periodDays({ startDate, endDate }: Omit<PeriodLog, 'id'>): DayRange {
  return { from: startDate, to: endDate ?? addDays(startDate, DEFAULT_PERIOD_DAYS - 1) };
}

const OPEN_ENDED = ` A period with no end date counts as ${DEFAULT_PERIOD_DAYS} days.`;

/** The rules for a period among those already `logged`, for the form and for saving. */
export function periodFieldsSchema(logged: readonly PeriodLog[], today: Day, format: Format) {
  function faultOf(fields: PeriodFields): [field: keyof PeriodFields, message: string] | null {
    const { id, startDate, endDate } = fields;
    const saved = logged.find((period) => period.id === id);
    // A day logged before a flight west lies ahead, and may stay.
    if (startDate > today && startDate !== saved?.startDate) return ['startDate', NOT_YET];
    if (endDate !== null) {
      if (endDate < startDate) return ['endDate', 'The end can’t be before the start.'];
      if (endDate > today && endDate !== saved?.endDate) return ['endDate', NOT_YET];
    }

    const { to } = periodDays(fields);
    const other = logged.find(
      (period) => period !== saved && period.startDate <= to && startDate <= periodDays(period).to,
    );
    if (!other) return null;
    const earlier = other.startDate <= startDate ? other : fields;
    return [
      earlier === fields && endDate !== null ? 'endDate' : 'startDate',
      `This overlaps the period that started on ${format.day(other.startDate)}.${earlier.endDate === null ? OPEN_ENDED : ''}`,
    ];
  }

  return periodSchema.extend({ id: z.uuid().nullable() }).pipe(
    z.custom<PeriodFields>().superRefine((fields, context) => {
      const fault = faultOf(fields);
      if (fault) context.addIssue({ code: 'custom', path: [fault[0]], message: fault[1] });
    }),
  );
}
