import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const SERVER_START_TIMEOUT_MS = 120_000;

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap((name) => directories.map((entry) => path.join(entry, name))).find(
      (candidate) => existsSync(candidate),
    );
  if (!chromiumPath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return chromiumPath;
}

export function getLaunchOptions() {
  return { executablePath: findChromiumPath(), args: ['--disable-gpu', '--disable-quic'] };
}

async function isServerRunning(url: string): Promise<boolean> {
  const response = await fetch(`${url}/status`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the dev server unless one is already running on `port`, in which case it returns null. */
export async function startDevServer(port: number): Promise<ChildProcess | null> {
  const url = `http://localhost:${port}`;
  if (await isServerRunning(url)) return null;
  const expoArguments = ['start', 'dev', '--web', '--localhost', '--port', String(port)];
  const server = spawn(
    process.execPath,
    ['--env-file=expo.env', 'node_modules/expo/bin/cli', ...expoArguments],
    { env: { ...process.env, BROWSER: 'none' }, stdio: 'ignore' },
  );
  const deadlineMs = Date.now() + SERVER_START_TIMEOUT_MS;
  while (!(await isServerRunning(url))) {
    if (Date.now() > deadlineMs) {
      server.kill();
      throw new Error(`Dev server did not start: timeoutMs=${SERVER_START_TIMEOUT_MS}`);
    }
    await setTimeout(500);
  }
  return server;
}
