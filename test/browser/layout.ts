import { expect, type Page } from '@playwright/test';

/** Runs in the page: doubles the text that a phone would scale, and lists what no longer fits. */
function findClippedText() {
  const texts = [...document.querySelectorAll<HTMLElement>('body *')].filter(
    element =>
      [...element.childNodes].some(node => node.nodeType === node.TEXT_NODE) &&
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden="true"], [inert], textarea'),
  );
  const before = texts.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, css: element.style.cssText };
  });
  for (const { element, fontSize, lineHeight } of before) {
    element.style.fontSize = `calc(2 * ${fontSize})`;
    element.style.lineHeight = `calc(2 * ${lineHeight})`;
  }

  function isClipped(element: HTMLElement) {
    const box = element.getBoundingClientRect();
    let scrollsDown = false;
    for (let outer = element; outer; outer = outer.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(outer);
      const frame = outer.getBoundingClientRect();
      if (overflowX === 'auto') {
        return false;
      }
      scrollsDown ||= overflowY === 'auto';
      const spill = Math.max(
        frame.left - box.left,
        box.right - frame.right,
        scrollsDown ? 0 : box.bottom - frame.bottom,
      );
      if (overflowX === 'hidden' && spill > 1) {
        return true;
      }
    }
    return element.scrollWidth > element.clientWidth + 1;
  }

  const clipped = texts.filter(isClipped).map(element => element.textContent);
  for (const { element, css } of before) {
    element.style.cssText = css;
  }
  return clipped;
}

/** Checks the open screen at 320 pt with 200% text. */
export async function expectUnclipped(page: Page) {
  const size = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.evaluate(async () => {
    // Lists measure themselves in one frame and draw in the next ones.
    for (let frame = 0; frame < 4; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });
  await expect
    .poll(() => page.evaluate(findClippedText), { timeout: 5000 })
    .toEqual([]);
  await page.setViewportSize(size);
}
