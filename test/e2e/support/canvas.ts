import type { Page } from '@playwright/test';

/** A position on the plan, in feet. */
type Position = [x: number, y: number];
type PagePoint = { x: number; y: number };

export const MOVE_STEP_COUNT = 6;
const LONG_PRESS_MS = 900;

/** Waits until the canvas is at rest, then reads its projection from the drawing and the scale bar. */
export async function getCanvasProjection(page: Page) {
  const handle = await page.waitForFunction(() => {
    const [svg, bar, length] = ['site-drawing', 'scale-bar', 'scale-length'].map((testId) =>
      document.querySelector<HTMLElement>(`[data-testid="${testId}"]`),
    );
    // A closing sheet's backdrop takes touches until the sheet has unmounted.
    const isCovered = document.querySelector(
      '[data-testid="tap-shield"], [data-testid="sheet-content"]',
    );
    if (!svg || !bar || !length || isCovered) return null;
    const [minX, minY, width] = svg.getAttribute('viewBox')!.split(' ').map(Number);
    const box = svg.getBoundingClientRect();
    const view = svg.closest('[role="img"]')!.getBoundingClientRect();
    const errors = [
      box.width - width,
      box.left + box.right - view.left - view.right,
      box.top + box.bottom - view.top - view.bottom,
    ];
    if (errors.some((error) => Math.abs(error) > 1)) return null;
    const scale = parseFloat(bar.style.width) / parseFloat(length.innerText);
    return { scale, originX: box.left - minX, originY: box.top - minY };
  });
  return (await handle.jsonValue())!;
}

export async function getPagePoint(page: Page, [x, y]: Position): Promise<PagePoint> {
  const { scale, originX, originY } = await getCanvasProjection(page);
  return { x: originX + x * scale, y: originY - y * scale };
}

export async function tapPlan(page: Page, ...positions: Position[]) {
  for (const position of positions) {
    const { x, y } = await getPagePoint(page, position);
    await page.touchscreen.tap(x, y);
  }
}

/** Taps the first label on the canvas that contains `text`. */
export async function tapLabel(page: Page, text: string) {
  await getCanvasProjection(page);
  // Labels take no touches themselves; the canvas under them does.
  await page
    .getByTestId(new RegExp(`^label-.*${text}`))
    .first()
    .tap({ force: true });
}

/** Puts one finger down at each of `startPoints`. */
export async function beginTouch(page: Page, ...startPoints: PagePoint[]) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: PagePoint[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  await dispatchTouch('touchStart', startPoints);
  let currentPoints = startPoints;
  return {
    async moveTo(...endPoints: PagePoint[]) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const fraction = step / MOVE_STEP_COUNT;
        const points = currentPoints.map(({ x, y }, index) => ({
          x: x + (endPoints[index].x - x) * fraction,
          y: y + (endPoints[index].y - y) * fraction,
        }));
        await dispatchTouch('touchMove', points);
      }
      currentPoints = endPoints;
    },
    release: () => dispatchTouch('touchEnd', []),
  };
}

/** Drags from `start` to `end` and leaves the finger down. */
export async function holdDrag(page: Page, start: Position, end: Position) {
  const endPoint = await getPagePoint(page, end);
  const touch = await beginTouch(page, await getPagePoint(page, start));
  await touch.moveTo(endPoint);
  return touch;
}

export async function dragPlan(page: Page, start: Position, end: Position) {
  await (await holdDrag(page, start, end)).release();
}

export async function longPressPlan(page: Page, position: Position) {
  const touch = await beginTouch(page, await getPagePoint(page, position));
  await page.waitForTimeout(LONG_PRESS_MS);
  await touch.release();
}
