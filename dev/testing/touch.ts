import type { CDPSession, Page } from '@playwright/test';

const START_POINT = { x: 120, y: 420 };
const MOVE_COUNT = 6;

interface SwipeDistance {
  x?: number;
  y?: number;
}

/** Drags one finger by the given distance, with real touch events. Requires touch emulation. */
export async function dispatchSwipe(
  session: Pick<CDPSession, 'send'>,
  { x = 0, y = 0 }: SwipeDistance,
): Promise<void> {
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
}

export async function swipeByTouch(
  page: Page,
  distance: SwipeDistance,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await dispatchSwipe(session, distance);
  await session.detach();
}
