import * as fc from 'fast-check';

import { getDocumentFileName } from '@/lib/packet/fileName';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';

const getPacketFileName = (job) => getDocumentFileName(job, 'Fence packet');

test('an unnamed job is named for its street address', () => {
  expect(getPacketFileName(createCoveredJob())).toBe('100-Sample-St-fence-packet.pdf');
});

test.each([
  ['', 'Fence-packet.pdf'],
  ['Nguyễn’s yard', 'Nguyens-yard-fence-packet.pdf'],
  ['../../Lot #4: 50%', 'Lot-4-50-fence-packet.pdf'],
  ['🌳', 'Fence-packet.pdf'],
])('the name "%s" gives %s', (name, expected) => {
  expect(getPacketFileName(createGridJob({ name }))).toBe(expected);
});

test('any name gives a short ASCII file name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      expect(getPacketFileName(createGridJob({ name }))).toMatch(/^[a-z0-9][a-z0-9-]{0,80}\.pdf$/i);
    }),
    { seed: 7 },
  );
});
