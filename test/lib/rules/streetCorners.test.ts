import { createSite } from '@/test/fixtures/plans';

import { createFenceJob, createShapedLot, createSightTriangleRule, findCheck } from './ruleJobs';

const rules = [createSightTriangleRule(25)];

test.each([
  ['25,8 40,8', 'check'],
  ['50,8 70,8', 'pass'],
])(
  'at a wide corner that both street lines bend into, a fence at %s is %s',
  (postsText, expected) => {
    const lot = createShapedLot('12,12 42,0 200,15 400,5 400,240 0,240 0,42', {
      0: 'front',
      1: 'front',
      2: 'front',
      5: 'street_side',
      6: 'street_side',
    });
    const job = createFenceJob(postsText, { rules, site: createSite({ lot }) });
    expect(findCheck(job, 'Corner visibility').verdict).toBe(expected);
  },
);
