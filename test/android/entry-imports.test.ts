import { buildSync } from 'esbuild';

/** Follows `import` statements only, since a `require` inside a function runs on demand. */
function listEagerImports(entryPath) {
  const { metafile } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    packages: 'external',
    metafile: true,
    write: false,
    logLevel: 'error',
  });
  const importPaths = new Set([entryPath]);
  for (const importPath of importPaths) {
    const imports = metafile.inputs[importPath]?.imports ?? [];
    for (const { kind, path } of imports) if (kind === 'import-statement') importPaths.add(path);
  }
  return [...importPaths];
}

const eagerImports = listEagerImports('index.ts');

test('a start with no Activity evaluates the services', () => {
  expect(eagerImports).toContain('src/alerts/alert-queue.ts');
});

test.each([
  { description: 'screen or component', pattern: /^src\/(?!platform\/android\/).*\.tsx$/ },
  {
    description: 'user-interface library',
    pattern: /^(expo-router|react-native-(paper|reanimated|svg))/,
  },
])('a start with no Activity evaluates no $description', ({ pattern }) => {
  expect(eagerImports.filter((importPath) => pattern.test(importPath))).toEqual([]);
});
