import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';
const SCALED_TEXT_CSS = `.font-scaled :is(${TEXT_SELECTOR}) {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}`;

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** React Native for Web drops the scaling props, so they are read from React's component tree. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(fontScale: number): void {
  document.body.classList.remove('font-scaled');
  if (fontScale === 1) return;
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.setProperty('--font-size', `${fontSize * scale}px`);
    element.style.setProperty('--line-height', lineHeight ? `${lineHeight * scale}px` : 'normal');
  }
  document.body.classList.add('font-scaled');
}

/** Returns a function that simulates Android's font size setting. */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentScale = 1;
  document.head.insertAdjacentHTML('beforeend', `<style>${SCALED_TEXT_CSS}</style>`);
  // The browser's Dimensions has no setter, and reports a fontScale of 1 after each resize.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentScale;
  });
  const observer = new MutationObserver(() => scaleText(currentScale));
  observer.observe(document.body, { childList: true, subtree: true });

  return (fontScale) => {
    if (fontScale === currentScale) return;
    currentScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
    scaleText(fontScale);
  };
}
