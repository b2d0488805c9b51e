import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Checks a form against its schema, and hands on the values as they were typed. Metro takes the
 * library's own resolvers as CommonJS, and those bring a second copy of react-hook-form.
 */
export function schemaResolver<Fields extends FieldValues>(
  schema: z.ZodType<unknown, Fields>,
): Resolver<Fields> {
  return (values, _, options) => {
    const { error } = schema.safeParse(values);
    if (!error) return { values, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const { path, code, message } of error.issues)
      errors[path.join('.')] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
