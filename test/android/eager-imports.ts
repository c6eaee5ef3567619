import { buildSync } from 'esbuild';

export const USER_INTERFACE_MODULES = [
  { description: 'screen or component', pattern: /^src\/(?!platform\/android\/).*\.tsx$/ },
  {
    description: 'user-interface library',
    pattern: /^(expo-router|react-native-(paper|reanimated|svg))/,
  },
];

/** Follows `import` statements only, since a `require` inside a function runs on demand. */
export function listEagerImports(entryPath: string): string[] {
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
