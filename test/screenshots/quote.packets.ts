import { mkdir, writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { MAX_EXTRA_LINE_COUNT, MAX_TERMS_LINE_COUNT } from '@/lib/model/quote';
import { buildPacketPdf, readPages } from '@/test/e2e/support/packet';
import { createCornerYardPlan } from '@/test/fixtures/cornerYard';
import {
  createChainLinkBan,
  createCity,
  createCoveredJob,
  createGridJob,
} from '@/test/fixtures/jobs';
import {
  createCornerLotJob,
  createFiveAcreJob,
  createMixedYardJob,
} from '@/test/fixtures/packetJobs';
import { addQuote, TERMS } from '@/test/fixtures/quotes';

const OUTPUT_DIRECTORY = '.artifacts/packets';

const city = createCity({ rules: [...createCity().rules, createChainLinkBan()] });
const cornerJob = createCoveredJob({ plan: createCornerYardPlan() });
const changes = {
  terms: TERMS,
  extraLines: [{ id: 'brush', description: 'Clear brush along the rear', amountCents: 17_550 }],
  discount: { kind: 'percent', percent: 5 },
  permitFee: { amountCents: 4500 },
};
const longestChanges = {
  ...changes,
  extraLines: Array.from({ length: MAX_EXTRA_LINE_COUNT }, (_, index) => ({
    id: `${index}`,
    description: 'Remove the stump, roots and brush between the garage and the rear lot line, haul',
    amountCents: 12_345 * index,
  })),
  terms: {
    ...TERMS,
    text: Array(MAX_TERMS_LINE_COUNT)
      .fill('The owner marks lot lines and private buried lines before the work begins.')
      .join('\n'),
  },
};

const DOCUMENTS = {
  'quote-one-option': ['quote', addQuote(createCornerLotJob(), { changes })],
  'quote-two-options': ['quote', addQuote(cornerJob, { materialIds: ['wood_privacy'], changes })],
  'quote-three-options': [
    'quote',
    addQuote(createCoveredJob({ city }), { materialIds: ['vinyl', 'chain_link'], changes }),
  ],
  'quote-longest': [
    'quote',
    addQuote(createMixedYardJob(), {
      materialIds: ['aluminum', 'chain_link'],
      changes: longestChanges,
    }),
  ],
  'order-two-styles': ['order', addQuote(cornerJob)],
  'layout-two-styles': ['layout', cornerJob],
  'layout-five-acres': ['layout', createFiveAcreJob()],
  'layout-grid-only': ['layout', createGridJob()],
};

for (const [name, [kind, job]] of Object.entries(DOCUMENTS)) {
  test(name, async ({ browser }) => {
    const bytes = await buildPacketPdf(browser, job, undefined, { kind });
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(`${OUTPUT_DIRECTORY}/${name}.pdf`, bytes);
    if (kind === 'quote') expect((await readPages(bytes)).length).toBeLessThanOrEqual(2);
  });
}
