import type { Job } from '@/lib/model/job';
import { FORM_VALUES, resolveContent } from '@/lib/permit/values';
import { QUESTIONS } from '@/lib/permit/values/questions';
import { changeSegments } from '@/lib/plan/segmentEdits';
import { changeJob } from '@/test/fixtures/jobs';
import { createMixedPlan } from '@/test/fixtures/mixedPlan';
import {
  COMPLETE_PERMIT_INPUTS,
  createPermitJob,
  DEFAULT_PERMIT_INPUTS,
} from '@/test/fixtures/permitJobs';
import {
  createBackYardPlan,
  createGate,
  createLot,
  createPlan,
  createSite,
} from '@/test/fixtures/plans';

const getValue = (valueKey: string, job: Job) => resolveContent({ kind: 'value', valueKey }, job);

test.each([
  ['site_address', '100 Sample St, Grosse Pointe Park, MI 48230'],
  ['parcel_number', '00-000-00-0000'],
  ['owner_phone', '(313) 555-0142'],
  ['contractor_city_state_zip', 'Sampleton, MI 48080'],
  ['owner_phone_email', '(313) 555-0142, owner@example.com'],
  ['contractor_state_zip', 'MI 48080'],
  ['work_description', '6 ft wood privacy fence, 212.0 ft long'],
  ['gates', '1 gate: 4 ft single'],
  ['post_size', '4×4'],
  ['post_depth', '42 in'],
  ['work_value', '$6,400'],
  ['a_key_from_a_newer_template', ''],
])('%s is %j', (valueKey, expected) => {
  expect(getValue(valueKey, createPermitJob())).toBe(expected);
});

test.each([
  ['Sample Nguyễn', 'Sample', 'Nguyễn'],
  ['Sample Q. O’Example', 'Sample', 'O’Example'],
  ['Sample and Test Example', '', ''],
  ['Sample De Example', '', ''],
  ['Example LLC', '', ''],
  ['Example, Sample', '', ''],
])('the name %j has the first name %j and the last name %j', (name, firstName, lastName) => {
  const job = createPermitJob({ owner: { ...COMPLETE_PERMIT_INPUTS.owner, name } });
  expect([getValue('owner_first_name', job), getValue('owner_last_name', job)]).toEqual([
    firstName,
    lastName,
  ]);
});

test('a contractor who applies has no first name', () => {
  const contractor = { ...COMPLETE_PERMIT_INPUTS.contractor, name: 'Sample Fence' };
  const job = createPermitJob({ applicantRole: 'contractor', contractor });
  expect(getValue('applicant_first_name', job)).toBe('');
});

test.each(['key', 'label'] as const)('every value has its own %s', (property) => {
  expect(new Set(FORM_VALUES.map((value) => value[property])).size).toBe(FORM_VALUES.length);
});

test.each([
  ['fence_height', 'ft', '6'],
  ['post_depth', 'in', '42'],
  ['work_value', '$', '6,400'],
])('%s leaves out the printed unit %s', (valueKey, printedUnit, expected) => {
  expect(resolveContent({ kind: 'value', valueKey, printedUnit }, createPermitJob())).toBe(
    expected,
  );
});

test('the description names each style and the fence to remove', () => {
  expect(
    getValue('work_description', changeJob(createPermitJob(), { plan: createMixedPlan() })),
  ).toMatch(/^\d ft .+ and \d ft .+ fence, [\d.]+ ft long; remove [\d.]+ ft of old fence$/);
});

test('every height of the fence is listed', () => {
  const plan = createBackYardPlan();
  plan.runs[0].posts[1].segmentSettings = { heightFt: 4 };
  expect(getValue('fence_height', changeJob(createPermitJob(), { plan }))).toBe('4 and 6 ft');
});

test('gates of one size are counted together', () => {
  const longSegment = { startPostId: 'a1', endPostId: 'a2' };
  const gates = [
    createGate(),
    createGate({ ...longSegment, id: 'b' }),
    createGate({ ...longSegment, id: 'c', offsetFt: 20, widthFt: 10, kind: 'double' }),
  ];
  const job = changeJob(createPermitJob(), { plan: createBackYardPlan({ gates }) });
  expect(getValue('gates', job)).toBe('3 gates: 4 ft single (2) and 10 ft double');
});

test('an owner at the site follows a change of the site address', () => {
  expect(
    getValue('owner_address', changeJob(createPermitJob(), { addressText: '7 Other St' })),
  ).toBe('7 Other St');
});

test('a self-built fence prints no contractor', () => {
  const job = createPermitJob({ isSelfBuilt: true });
  expect(getValue('contractor_license', job)).toBe('');
  expect(getValue('builder_owner', job)).toBe(true);
});

test('a tenant is printed only as the applicant', () => {
  const tenant = { ...COMPLETE_PERMIT_INPUTS.tenant, name: 'Sample Tenant' };
  expect(getValue('tenant_name', createPermitJob({ tenant }))).toBe('');
  expect(getValue('applicant_name', createPermitJob({ tenant, applicantRole: 'tenant' }))).toBe(
    'Sample Tenant',
  );
});

test('the applicant is not guessed between an owner and a contractor', () => {
  expect(getValue('applicant_name', createPermitJob({ applicantRole: null }))).toBe('');
});

test('a typed parcel number is used without a recorded lot', () => {
  expect(
    getValue(
      'parcel_number',
      changeJob(createPermitJob({ parcelNumber: ' 39-01 ' }), { parcel: null }),
    ),
  ).toBe('39-01');
});

test('own text is composed and put on one line', () => {
  const text = 'Nguye\u0302\u0303n\n\tFamily\u200b';
  expect(resolveContent({ kind: 'text', text }, createPermitJob())).toBe('Nguyễn Family');
});

test.each([
  [['front', 'side_rear', 'side_rear', 'street_side'], 'yes'],
  [['front', 'side_rear', 'alley', 'side_rear'], 'no'],
  [['front', 'unknown', 'side_rear', 'side_rear'], null],
  [['front', 'side_rear', 'street_side', 'side_rear'], null],
  [null, null],
] as const)('lot lines %j give the corner lot answer %j', (roles, expected) => {
  const plan = createBackYardPlan({ site: createSite({ lot: roles && createLot([...roles]) }) });
  const job = changeJob(createPermitJob(DEFAULT_PERMIT_INPUTS), { plan });
  expect(QUESTIONS.get('corner_lot')?.getAnswer(job)).toBe(expected);
});

test('fence to remove on the plan answers the question about removal', () => {
  const plan = changeSegments(createBackYardPlan(), ['a0'], { constructionStatus: 'to_remove' });
  expect(getValue('removing_fence_yes', changeJob(createPermitJob(), { plan }))).toBe(true);
});

test.each([
  [54, 118, 'Rear yard'],
  [40, 118, 'Side and rear yards'],
  [2, 54, 'Front and side yards'],
])('a fence from %d to %d ft behind the front lot line is in %j', (startY, endY, expected) => {
  const plan = createPlan(
    [
      [2, startY],
      [2, endY],
    ],
    { site: createSite() },
  );
  expect(getValue('fence_location', changeJob(createPermitJob(), { plan }))).toBe(expected);
});

test('no yard is checked on a lot without a house', () => {
  const plan = createBackYardPlan({ site: createSite({ structures: [] }) });
  expect(QUESTIONS.get('yard').getAnswer(changeJob(createPermitJob(), { plan }))).toEqual([]);
});

test('a height is checked only under the fence’s own material', () => {
  const keys = ['wood_height_6', 'wood_height_4', 'aluminum_height_6'];
  expect(keys.map((key) => getValue(key, createPermitJob()))).toEqual([true, false, false]);
});
