import { z } from 'zod';
import { schemaResolver } from './schema-resolver';

const resolver = schemaResolver(
  z.object({
    name: z.string().trim().min(1, 'Needed').regex(/\w/, 'Needs a letter'),
    times: z.array(z.string().min(5, 'Too short')),
  }),
);
const resolve = (values) => resolver(values, undefined, { fields: {} });

test('valid values come back as they were typed', () => {
  const values = { name: ' Balm ', times: ['08:00'] };
  expect(resolve(values)).toEqual({ values, errors: {} });
});

test('each field gets its first message, at its own place', () => {
  const { errors } = resolve({ name: '', times: ['08:00', '9'] });
  expect(errors.name.message).toBe('Needed');
  expect(errors.times[0]).toBeUndefined();
  expect(errors.times[1].message).toBe('Too short');
});
