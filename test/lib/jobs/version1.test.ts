import { splitAddress } from '@/lib/text/postalAddress';
// jobVersion1.json is a released format. When one of these tests fails, add a migration.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { readJob } from '@/lib/jobs/storage';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import { getPlan, type Job } from '@/lib/model/job';
import { listRecipients } from '@/lib/packet/letter/recipients';
import { resolveContent } from '@/lib/permit/values';
import { computeTotals } from '@/lib/plan/layout';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import record from '@/test/fixtures/jobVersion1.json';

let job: Job;

beforeAll(async () => {
  await AsyncStorage.setItem(`job:${record.id}`, JSON.stringify(record));
  job = (await readJob(record.id)) as Job;
});

test('every stored field is read', () => {
  const { schemaVersion, plan, ruleInputs, packet, permit, ...otherFields } = record;
  const { site, gates, heightFt, materialId, postSpacingFt } = plan;
  const runs = plan.runs.map(({ isExisting, posts, ...run }) => ({
    ...run,
    posts: posts.map(({ segmentHeightFt, ...post }) => ({
      ...post,
      ...(segmentHeightFt && { segmentSettings: { heightFt: segmentHeightFt } }),
      ...(isExisting && { segmentSettings: { constructionStatus: 'existing' } }),
    })),
  }));
  const rules = record.city.rules.map(({ id, category, limitValue, text }) => ({
    id,
    category,
    limitValue,
    text,
  }));
  const design = { runs, gates, heightFt, styles: [{ materialId, postSpacingFt }] };

  expect({ ...job, ...job.property, ...job.fence, ...job.people, ...job.documents }).toMatchObject({
    ...otherFields,
    city: { ...record.city, rules },
    site: { ...site, lot: { ...site.lot, source: 'county' } },
    design,
    takeoffInputs: { ...record.takeoffInputs, overrides: {} },
    ...ruleInputs,
    ...packet,
    editedLetter: { text: packet.editedLetter.text, hasUncheckedFigures: true },
    ...permit,
    cityForm: {
      displayName: permit.cityForm.displayName,
      entries: permit.cityForm.entries.map(({ id, box }) => ({
        id,
        bounds: { minX: box.x, maxY: box.y + box.height },
      })),
    },
    owner: { ...permit.owner, address: splitAddress(permit.owner.address) },
    contractor: { ...permit.contractor, address: splitAddress(permit.contractor.address) },
  });
});

test('the fence has its length, segments and gates', () => {
  expect(computeTotals(getPlan(job))).toEqual({
    lengthFt: expect.closeTo(194),
    segmentCount: 5,
    gateCount: 2,
  });
});

test('each entered limit still applies to a rule', () => {
  const userChecks = evaluateRules(job).filter(({ isUserLimit }) => isUserLimit);

  expect(userChecks).toHaveLength(Object.keys(record.ruleInputs.limits).length);
});

test('the quantity override still applies to its line', () => {
  const { lines } = calculateTakeoff(job);

  expect(lines.filter(({ override }) => override)).toMatchObject([{ quantity: 99 }]);
});

test('the neighbor name still applies to its adjoining lot', () => {
  const [{ address, name }] = record.packet.recipientEdits;

  expect(listRecipients(job).filter((recipient) => recipient.address === address)).toMatchObject([
    { name },
  ]);
});

test('each entry on the city form still has a value', () => {
  const { entries } = job.documents.cityForm!;

  expect(entries.filter(({ content }) => !resolveContent(content, job))).toEqual([]);
});
