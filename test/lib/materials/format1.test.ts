import AsyncStorage from '@react-native-async-storage/async-storage';

import { PRICES } from '@/lib/jobs/prices';
import { readJob } from '@/lib/jobs/storage';
import { getPostDepth, getTakeoffSettings } from '@/lib/materials/postDepth';
import { priceTakeoff } from '@/lib/materials/pricing';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import { getPlan, type Job, replacePlan } from '@/lib/model/job';
import { getPreference, loadPreferences } from '@/lib/storage/preferences';
import record from '@/test/fixtures/jobVersion1.json';

import { findLine } from './support';

/** The record's fence is wood picket, mostly 5 ft high and partly 4 ft. */
async function readWithInputs(changes) {
  const takeoffInputs = { ...record.takeoffInputs, ...changes };
  await AsyncStorage.setItem(`job:${record.id}`, JSON.stringify({ ...record, takeoffInputs }));
  return (await readJob(record.id)) as Job;
}

test('a derived post depth in Michigan stays 24 in', async () => {
  const settings = getTakeoffSettings(await readWithInputs({ postDepthIn: null }));
  expect([settings.localPostDepth?.depthIn, getPostDepth(settings, 5)]).toEqual([42, 24]);
});

test('an override survives a later change of height', async () => {
  const job = await readWithInputs({});
  const takeoff = calculateTakeoff(replacePlan(job, { ...getPlan(job), heightFt: 6 }));
  expect(findLine(takeoff, '4×4 posts, 10 ft').quantity).toBe(99);
});

test('an override of one height’s rails leaves the other height’s on the line', async () => {
  const overrides = { 'wood_picket/wood_rail:6/4': { quantity: 34, computedQuantity: 24 } };
  const line = findLine(calculateTakeoff(await readWithInputs({ overrides })), '2×4 rails');
  expect([line.quantity, line.override?.computedQuantity]).toEqual([
    line.computedQuantity + 10,
    line.computedQuantity,
  ]);
});

test('an override for a height that the plan no longer has stays inactive', async () => {
  const overrides = { 'wood_picket/wood_rail:6/6': { quantity: 1, computedQuantity: 6 } };
  const line = findLine(calculateTakeoff(await readWithInputs({ overrides })), '2×4 rails');
  expect(line.override).toBeNull();
});

test('prices saved in dollars apply to their lines in cents', async () => {
  const dollars = { 'wood_post:3.5:10': 18.48, 'concrete:60': 4.35, 'wood_picket:labor': 12.5 };
  await AsyncStorage.setItem('preference:prices', JSON.stringify(dollars));
  await loadPreferences();
  const estimate = priceTakeoff(calculateTakeoff(await readWithInputs({})), getPreference(PRICES));
  expect([...Object.values(estimate.costByLineId), ...estimate.laborCosts]).toMatchObject([
    { unitCents: 1848 },
    { unitCents: 435 },
    { unitCents: 1250 },
  ]);
});
