import type { Page } from '@playwright/test';

import { drawPiePlat, PIE_PICTURE } from '@/test/fixtures/plats';

import { tapButton } from './app';

type Pixel = { x: number; y: number };

/** Chooses the sample plat, as a JPEG or a PDF. */
export async function choosePlat(page: Page, kind: 'photo' | 'PDF') {
  const { width, height } = PIE_PICTURE;
  const platPage = await page.context().newPage();
  await platPage.setViewportSize({ width, height });
  await platPage.setContent(
    `<meta name="viewport" content="width=${width}"><body style="margin: 0; line-height: 0">${drawPiePlat()}`,
  );
  const buffer = await (kind === 'photo'
    ? platPage.screenshot({ type: 'jpeg', scale: 'css' })
    : platPage.pdf({ width, height, pageRanges: '1' }));
  await platPage.close();
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, `Choose a ${kind}`);
  const mimeType = kind === 'photo' ? 'image/jpeg' : 'application/pdf';
  await (await chooser).setFiles({ name: `plat.${mimeType.split('/')[1]}`, mimeType, buffer });
}

/** Where the picture's `pixel` is on the screen, once the view is at rest. */
async function locatePixel(page: Page, pixel: Pixel) {
  const position = {
    left: `${(100 * pixel.x) / PIE_PICTURE.width}%`,
    top: `${(100 * pixel.y) / PIE_PICTURE.height}%`,
  };
  const survey = page.getByTestId('marking-canvas').getByTestId('survey').filter({ visible: true });
  return survey.evaluate(async (element, style) => {
    const probe = element.appendChild(document.createElement('div'));
    Object.assign(probe.style, { position: 'absolute', ...style });
    const getPosition = () => JSON.stringify(probe.getBoundingClientRect());
    let previous;
    while (previous !== getPosition() || document.querySelector('[data-testid="tap-shield"]')) {
      previous = getPosition();
      await new Promise((resolve) => setTimeout(resolve, 150));
    }
    const { x, y } = probe.getBoundingClientRect();
    probe.remove();
    return { x, y };
  }, position);
}

/** Taps `pixel` to zoom in, then again to center it. */
export async function aimAtPixel(page: Page, pixel: Pixel) {
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    const { x, y } = await locatePixel(page, pixel);
    await page.touchscreen.tap(x, y);
  }
}

export async function markPixels(page: Page, pixels: Pixel[], buttonName = 'Mark corner') {
  for (const pixel of pixels) {
    await aimAtPixel(page, pixel);
    await tapButton(page, buttonName);
  }
}
