import { execFileSync } from 'node:child_process';

/** Runs npm or npx in the project's root directory and returns its standard output. */
export function runTool(command, commandArguments) {
  // Under Jest's NODE_ENV, Expo would apply the Babel settings for tests.
  const env = { ...process.env, NODE_ENV: 'production', JEST_WORKER_ID: undefined, CI: '1' };
  return execFileSync(command, commandArguments, { env, encoding: 'utf8', stdio: 'pipe' });
}

export function runAutolinking(subcommand) {
  const options = ['--platform', 'android', '--json'];
  return JSON.parse(runTool('npx', ['expo-modules-autolinking', subcommand, ...options]));
}
