import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from outside its own body. */
function followTextScale(scale: number) {
  const page = window as typeof window & { stopScalingText?: () => void };
  page.stopScalingText?.();
  if (scale === 1) return;

  const sheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [sheet];
  const sizesWithRule = new Set<string>();

  /** The props of the components that drew this element. The web drops those about scaling. */
  function propsOf(element: Element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber$'));
    let props = {} as Record<string, number | boolean | undefined>;
    let fiber = key && element[key].return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      props = { ...fiber.memoizedProps, ...props };
    }
    return props;
  }

  function resize(element: HTMLElement, fontSize: number, lineHeight: number) {
    const size = `font-size:${fontSize}px!important;line-height:${lineHeight ? `${lineHeight}px` : 'normal'}!important`;
    if (!sizesWithRule.has(size)) sheet.insertRule(`[data-scaled="${size}"]{${size}}`);
    sizesWithRule.add(size);
    element.dataset.scaled = size;
  }

  function scaleAll() {
    sheet.disabled = true;
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')].map(
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      },
    );
    sheet.disabled = false;

    for (const { element, fontSize, lineHeight } of texts) {
      const props = { ...propsOf(element.closest('[dir=auto]')!), ...propsOf(element) };
      const limit = props.allowFontScaling === false ? 1 : Number(props.maxFontSizeMultiplier);
      const factor = Math.min(scale, limit || scale);
      resize(element, fontSize * factor, lineHeight * factor);
      if (!props.adjustsFontSizeToFit) continue;
      const smallest = fontSize * factor * Number(props.minimumFontScale ?? 0.5);
      for (let size = fontSize * factor - 1; size >= smallest; size--) {
        if (element.scrollWidth <= element.clientWidth) break;
        resize(element, size, lineHeight * factor);
      }
    }
  }

  const observer = new MutationObserver(scaleAll);
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
  scaleAll();
  page.stopScalingText = () => {
    observer.disconnect();
    document.adoptedStyleSheets = [];
  };
}

/**
 * Stands for the phone's text size setting, which react-native-web ignores. As on a phone, font
 * sizes and line heights grow and nothing else does, within `allowFontScaling`,
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit`. It lasts until the page is loaded again.
 */
export function setTextScale(page: Page, scale: number) {
  return page.evaluate(followTextScale, scale);
}
