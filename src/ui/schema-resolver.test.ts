import { z } from 'zod';

import { createSchemaResolver } from './schema-resolver';

const resolveValues = createSchemaResolver(
  z
    .object({ rule: z.object({ name: z.string().trim().min(1, 'required').min(2, 'tooShort') }) })
    .refine(({ rule }) => rule.name !== 'taken', 'duplicate'),
);

test('valid values resolve to the parsed output', () => {
  expect(resolveValues({ rule: { name: ' Work ' } })).toEqual({
    values: { rule: { name: 'Work' } },
    errors: {},
  });
});

test('a nested field gets its first issue', () => {
  expect(resolveValues({ rule: { name: '' } }).errors.rule.name.message).toBe('required');
});

test('an issue with no field still blocks the form', () => {
  expect(resolveValues({ rule: { name: 'taken' } }).errors.form.message).toBe('duplicate');
});
