import { listEagerImports, USER_INTERFACE_MODULES } from './eager-imports';

const eagerImports = listEagerImports('index.ts');

test('a start with no Activity evaluates the services', () => {
  expect(eagerImports).toContain('src/alerts/alert-queue.ts');
});

test.each(USER_INTERFACE_MODULES)(
  'a start with no Activity evaluates no $description',
  ({ pattern }) => {
    expect(eagerImports.filter((importPath) => pattern.test(importPath))).toEqual([]);
  },
);
