import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runTool } from './run-tool';
import { listFiles } from './source-files';

const BUNDLE_TIMEOUT_MS = 900_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'android-bundle-'));
let sourcePaths;

beforeAll(() => {
  runTool('npm', ['run', 'bundle', '--', '--output-dir', outputDirectory]);
  const [sourceMapPath] = listFiles(outputDirectory, /\.hbc\.map$/);
  sourcePaths = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}, BUNDLE_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test.each(['/index.ts', '/src/root.tsx', '/src/app/_layout.tsx'])(
  'the bundle holds %s',
  (sourcePath) => {
    expect(sourcePaths).toContain(sourcePath);
  },
);

test('the bundle holds every Android adapter and native module declaration', () => {
  const expectedPaths = [
    ...listFiles('src/platform/android', /\/android-[\w-]+\.tsx?$/),
    ...listFiles('modules', /^modules\/[\w-]+\/index\.ts$/),
  ];

  expect(expectedPaths.filter((filePath) => !sourcePaths.includes(`/${filePath}`))).toEqual([]);
});

test.each([
  { description: 'dev/, test/ or bench/', pattern: /^\/(dev|test|bench)\// },
  { description: 'a test file', pattern: /^\/src\/.*\.test\.tsx?$/ },
  {
    description: 'react-dom or react-native-web',
    pattern: /node_modules\/(react-dom|react-native-web)\//,
  },
  {
    description: "Paper's entry modules, which import every component",
    pattern: /react-native-paper\/(src|lib\/\w+)\/index\./,
  },
  { description: 'a second build of react-hook-form', pattern: /react-hook-form\/.*\.cjs/ },
])('the bundle holds nothing from $description', ({ pattern }) => {
  expect(sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
});
