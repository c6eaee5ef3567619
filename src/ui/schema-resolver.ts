import { type FieldErrors, type FieldValues, get, type Resolver, set } from 'react-hook-form';
import type { ZodType } from 'zod';

/**
 * Validates a form with its zod schema; each field shows its first issue. Under Metro,
 * `@hookform/resolvers` would bundle a second, CommonJS copy of react-hook-form.
 */
export function createSchemaResolver<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: FieldErrors<Input> = {};
    for (const { path, code, message } of result.error.issues) {
      const fieldName = path.join('.') || 'form';
      if (!get(errors, fieldName)) set(errors, fieldName, { type: code, message });
    }
    return { values: {}, errors };
  };
}
