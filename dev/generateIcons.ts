/** Draws the app icon, the Android adaptive layers and the splash images into assets/. */
import { chromium } from '@playwright/test';

import { DARK_COLORS, LIGHT_COLORS } from '@/lib/theme/colors';

import { LAUNCH_OPTIONS } from './chromium';

const SIZE = 1024;

type Icon = { name: string; background: string; pickets: string; post: string; scale: number };

const BRAND = { pickets: LIGHT_COLORS.background, post: DARK_COLORS.fence };

// Android masks an adaptive icon to the middle 61% of its layers.
const ICONS: Icon[] = [
  { name: 'icon', background: LIGHT_COLORS.primary, ...BRAND, scale: 1 },
  { name: 'adaptive-foreground', background: 'none', ...BRAND, scale: 0.66 },
  { name: 'adaptive-monochrome', background: 'none', pickets: '#000', post: '#000', scale: 0.66 },
  {
    name: 'splash-light',
    background: 'none',
    pickets: LIGHT_COLORS.primary,
    post: LIGHT_COLORS.fence,
    scale: 1,
  },
  {
    name: 'splash-dark',
    background: 'none',
    pickets: DARK_COLORS.primary,
    post: DARK_COLORS.fence,
    scale: 1,
  },
];

/** A corner post seen from outside the yard, with pickets receding on both sides. */
function drawIcon({ background, pickets, post, scale }: Icon): string {
  const picketPath = [98, 188, 278].map((x) => `M${x} 298V-58l33-34 33 54v336z`).join('');
  const wing = `<path transform="skewY(-19)" fill="${pickets}" d="${picketPath}M80 16h250v44H80zM80 196h250v44H80z"/>`;
  return `<svg viewBox="-512 -512 ${SIZE} ${SIZE}" style="display: block; background: ${background}">
    <g transform="scale(${scale})">
      ${wing}<g transform="scale(-1 1)">${wing}</g>
      <path fill="${post}" d="M-62-196l62 21 62-21V292L0 313l-62-21zM-84-222v-34L0-326l84 70v34L0-193z"/>
      <path fill="#000" opacity="0.16" d="M0-175l62-21V292L0 313zM0-326l84 70v34L0-193z"/>
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const icon of ICONS) {
    await page.setContent(`<body style="margin: 0">${drawIcon(icon)}</body>`);
    await page.screenshot({
      path: `assets/${icon.name}.png`,
      omitBackground: icon.background === 'none',
    });
  }
  await browser.close();
}

void generateIcons();
