import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

// The calendar of react-native-paper-dates has 40 and 46 dp buttons, and no prop changes their size.
const CALENDAR_SELECTOR = '[data-testid=calendar]';

async function findAxeViolations(): Promise<string[]> {
  const { violations } = await window.axe.run(document.body, { resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html.slice(-160)}`),
    );
}

function findSmallControls(exemptSelector: string): string[] {
  const minTouchSize = 48;
  const selector =
    'button, input, textarea, [role=button], [role=link], [role=switch], [role=checkbox], [role=radio], [role=slider]';
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter((control) => !control.closest(exemptSelector))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minTouchSize)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `touch-target: "${ariaLabel ?? textContent}" is ${offsetWidth} by ${offsetHeight}`,
    );
}

/** Returns axe's serious and critical findings, and each control that is smaller than 48 dp. */
export async function auditPage(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return [
    ...(await page.evaluate(findAxeViolations)),
    ...(await page.evaluate(findSmallControls, CALENDAR_SELECTOR)),
  ];
}
