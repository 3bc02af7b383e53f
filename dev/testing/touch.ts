import type { Page } from '@playwright/test';

const START_POINT = { x: 120, y: 420 };
const MOVE_COUNT = 6;

/** Drags one finger by the given distance, with real touch events. Requires `hasTouch`. */
export async function swipeByTouch(
  page: Page,
  { x = 0, y = 0 }: { x?: number; y?: number },
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index <= MOVE_COUNT; index++) {
    const fraction = index / MOVE_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          // A swipe to the left ends at the start point, so that it stays on the screen.
          x: START_POINT.x - Math.min(x, 0) + x * fraction,
          y: START_POINT.y + y * fraction,
        },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
