import { parseArgs } from 'node:util';

import { chromium, type Page } from '@playwright/test';

import type { LanguageCode } from '../../src/i18n/languages';
import { auditPage } from './audit-page';
import { getLaunchOptions, startDevServer } from './browser';
import {
  collectConsoleProblems,
  listScenarioNames,
  openScenario,
  switchScenario,
} from './open-scenario';

const LAYOUT_DELAY_MS = 350;

interface Variant {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  languageCode?: LanguageCode;
  fontScale?: number;
}

const DEFAULT_VARIANT: Variant = { width: 412, height: 860, colorScheme: 'light' };

const VARIANTS: Record<string, Variant> = {
  light: DEFAULT_VARIANT,
  dark: { width: 360, height: 780, colorScheme: 'dark' },
  tall: { width: 412, height: 1_700, colorScheme: 'light' },
  german: { width: 360, height: 780, colorScheme: 'light', languageCode: 'de' },
  arabic: { width: 412, height: 860, colorScheme: 'dark', languageCode: 'ar' },
  large: { width: 360, height: 860, colorScheme: 'light', fontScale: 2 },
};

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: Object.keys(VARIANTS).join() },
    output: { type: 'string', default: 'screenshots' },
    port: { type: 'string', default: '8081' },
    audit: { type: 'boolean', default: false },
    scale: { type: 'string', default: '1' },
  },
});
const baseUrl = `http://localhost:${options.port}`;

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  const { width, height, colorScheme, languageCode = null, fontScale = 1 } = variant;
  await page.emulateMedia({ colorScheme });
  // The browser's useColorScheme misses a change that coincides with another render.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize({ width, height });
  await page.evaluate(
    (code) => window.appHarness?.services.localization.setPreferredLanguage(code),
    languageCode,
  );
  await page.evaluate((scale) => window.simulateFontScale?.(scale), fontScale);
}

/** Returns the scenario's error, or its accessibility problems. */
async function captureScenario(page: Page, name: string): Promise<string[]> {
  const problems: string[] = [];
  try {
    await applyVariant(page, DEFAULT_VARIANT);
    await switchScenario(page, name);
    for (const [variantName, variant] of Object.entries(VARIANTS)) {
      if (!options.variants.split(',').includes(variantName)) continue;
      await applyVariant(page, variant);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `${options.output}/${name}.${variantName}.png` });
      const isAudited = options.audit && (variantName === 'light' || variantName === 'dark');
      if (isAudited) problems.push(...(await auditPage(page)));
    }
  } catch (error) {
    problems.push(String(error));
  }
  return problems;
}

function isSelected(name: string): boolean {
  return namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix));
}

async function main(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const server = await startDevServer(Number(options.port));
  try {
    const page = await browser.newPage({
      viewport: DEFAULT_VARIANT,
      deviceScaleFactor: Number(options.scale),
      reducedMotion: 'reduce',
    });
    const consoleProblems = collectConsoleProblems(page);
    await openScenario(page, baseUrl, null);
    for (const name of (await listScenarioNames(page)).filter(isSelected)) {
      const scenarioProblems = await captureScenario(page, name);
      const problems = new Set([...scenarioProblems, ...consoleProblems.splice(0)]);
      console.log([name, ...problems].join('\n  '));
      if (problems.size > 0) process.exitCode = 1;
    }
  } finally {
    await browser.close();
    server?.kill();
  }
}

void main();
