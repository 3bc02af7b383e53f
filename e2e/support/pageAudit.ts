import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  ':is(a, button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=option])';
// The dev entry point's network switch is not part of the product.
const EXPOSED_SELECTOR =
  ':not([aria-hidden=true], [aria-hidden=true] *, [aria-label="Simulated network"])';

function getExposedElements(page: Page, selector = '*') {
  return page.locator(`body ${selector}${EXPOSED_SELECTOR}:visible`);
}

/** Resolves to the title and every text, label and placeholder that the page exposes. */
export function listTexts(page: Page) {
  return getExposedElements(page).evaluateAll(elements =>
    [
      document.title,
      ...elements.flatMap(element => [
        element.getAttribute('aria-label'),
        element.getAttribute('placeholder'),
        ...Array.from(element.childNodes, node => node.nodeValue),
      ]),
    ].filter(text => text !== null),
  );
}

export function listSmallTargets(page: Page) {
  return getExposedElements(page, CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(
          control =>
            Math.min(control.offsetWidth, control.offsetHeight) < minSize,
        )
        .map(
          control =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Resolves to the texts that exceed their box, or wrap inside a word or a number. */
export function listClippedTexts(page: Page) {
  // react-native-web sets `dir` on each outermost Text.
  return getExposedElements(page, '[dir=auto]').evaluateAll(elements =>
    elements
      .filter(
        element =>
          element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 4 ||
          Array.from(element.childNodes).some(node =>
            [...(node.nodeValue ?? '').matchAll(/\p{L}+|[\d,]+₮?/gu)].some(
              word => {
                const range = new Range();
                range.setStart(node, word.index);
                range.setEnd(node, word.index + word[0].length);
                const lineTops = Array.from(
                  range.getClientRects(),
                  rectangle => rectangle.top,
                );
                return Math.max(...lineTops) - Math.min(...lineTops) > 4;
              },
            ),
          ),
      )
      .map(element => element.textContent)
      .filter(Boolean),
  );
}

/** Resolves to the texts and controls that cross a side of the window, outside a horizontal list. */
export function listHorizontalOverflows(page: Page) {
  return getExposedElements(
    page,
    `:is([dir=auto], ${CONTROL_SELECTOR})`,
  ).evaluateAll(elements =>
    elements
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        if (left > -1 && right < window.innerWidth + 1) return false;
        let ancestor = element.parentElement;
        for (; ancestor; ancestor = ancestor.parentElement) {
          const { overflowX, overflowY } = getComputedStyle(ancestor);
          if (overflowX === 'auto' && overflowY === 'hidden') return false;
        }
        return true;
      })
      .map(element => element.ariaLabel ?? element.textContent),
  );
}
