import type { AppHarness } from '../app-harness';
import type { ScenarioStep } from './scenario';

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=link], [role=switch], [role=checkbox], [role=radio]';
const CONTROL_TIMEOUT_MS = 15_000;
const RENDER_DELAY_MS = 60;

export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
}

function findControl(label: string): HTMLElement | undefined {
  const openDialog = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  const controls = [...(openDialog ?? document).querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
    .filter((control) => control.checkVisibility())
    .filter((control) => !control.closest('[aria-hidden=true]'));
  // Icon glyphs are private-use characters.
  const getText = (control: HTMLElement) => control.textContent.replace(/\p{Co}/gu, '');
  return (
    controls.find((control) => control.ariaLabel === label || getText(control) === label) ??
    controls.find((control) => getText(control).includes(label))
  );
}

async function waitForControl(label: string): Promise<HTMLElement> {
  const deadlineMs = Date.now() + CONTROL_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const control = findControl(label);
    if (control) return control;
    await waitForRender();
  }
  throw new Error(`Control was not found: label=${label}`);
}

export async function performStep(step: ScenarioStep, harness: AppHarness): Promise<void> {
  if ('press' in step) {
    (await waitForControl(step.press)).click();
  } else if ('fill' in step) {
    const input = await waitForControl(step.fill);
    // React tracks the instance's own setter, so only the prototype's setter counts as typing.
    Reflect.set(Object.getPrototypeOf(input) as object, 'value', step.text, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  } else if ('scrollTo' in step) {
    (await waitForControl(step.scrollTo)).scrollIntoView();
  } else if ('run' in step) {
    await step.run();
  }
  await harness.advanceClock('advanceMs' in step ? step.advanceMs : 0);
  await waitForRender();
}
