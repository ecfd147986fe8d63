import { mkdir, writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import { listPriceEntries } from '@/lib/materials/pricing';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { createStyle } from '@/lib/plan/styleEdits';
import { BUILD_OPTIONS, buildPacketPdf } from '@/test/e2e/support/packet';
import { createCornerYardPlan } from '@/test/fixtures/cornerYard';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createGate, createSerpentinePlan } from '@/test/fixtures/plans';

const OUTPUT_DIRECTORY = '.artifacts/packets';

/** Six styles over 30 segments, three of them on a slope, with a gate of another style. */
function createVariantsPlan() {
  const styles: FenceStyle[] = [
    {
      ...createStyle('wood_privacy'),
      variantId: 'board_on_board',
      colorId: 'cedar',
      groundGapIn: 2,
    },
    { ...createStyle('wood_privacy'), variantId: 'shadowbox' },
    { ...createStyle('wood_privacy'), variantId: 'horizontal', colorId: 'gray' },
    { ...createStyle('vinyl'), variantId: 'picket', colorId: 'tan', postSpacingFt: 72.75 / 12 },
    { ...createStyle('aluminum'), colorId: 'bronze' },
    { ...createStyle('chain_link'), colorId: 'green' },
  ];
  const gates = [createGate({ styleId: styles[4].id, isSelfClosing: true, isSelfLatching: true })];
  const plan = { ...createSerpentinePlan(31), styles, gates };
  plan.runs[0].posts.forEach((post, index) => {
    post.segmentSettings = {
      styleId: styles[Math.floor(index / 5) % styles.length].id,
      elevationChangeFt: [1, 11, 21].includes(index) ? -5 : 0,
      slopeMethod: index === 11 ? 'stepped' : 'follow_ground',
    };
  });
  return plan;
}

const JOBS = {
  'two-styles': createCoveredJob({ plan: createCornerYardPlan() }),
  'six-styles-priced': createGridJob({ plan: createVariantsPlan(), includesPrices: true }),
};

for (const [name, job] of Object.entries(JOBS)) {
  test(name, async ({ browser }) => {
    const entries = listPriceEntries(calculateTakeoff(job));
    const prices = Object.fromEntries(entries.map(({ productId }) => [productId, 1275]));
    const bytes = await buildPacketPdf(browser, job, undefined, BUILD_OPTIONS.request, prices);
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(`${OUTPUT_DIRECTORY}/${name}.pdf`, bytes);
  });
}
