import { getPlan } from '@/lib/model/job';
import { renderApplicationPage } from '@/lib/permit/applicationPage';
import { findFormValue } from '@/lib/permit/values';
import { QUESTIONS } from '@/lib/permit/values/questions';
import { CITIES } from '@/test/fixtures/cities';
import { changeJob, createGridJob } from '@/test/fixtures/jobs';
import {
  COMPLETE_PERMIT_INPUTS,
  createPermitJob,
  DEFAULT_PERMIT_INPUTS,
} from '@/test/fixtures/permitJobs';

function listCheckedLabels(markup: string) {
  return [...markup.matchAll(/aria-checked="true".*?<\/svg>(\w+)/gs)].map((match) => match[1]);
}

test('the app knows every value key in the server’s templates', () => {
  const fields = CITIES.flatMap((city) => city.formTemplate?.blocks ?? []).flatMap(
    (block) => block.fields,
  );
  const unknownFields = fields.filter(
    ({ kind, valueKey }) =>
      valueKey && !(kind === 'checkbox' ? QUESTIONS.has(valueKey) : findFormValue(valueKey)),
  );
  expect(fields).not.toEqual([]);
  expect(unknownFields).toEqual([]);
});

test('each answered question has one box checked', () => {
  const { markup } = renderApplicationPage(createPermitJob({ isNextToWater: true }));
  expect(listCheckedLabels(markup)).toEqual(['No', 'Owner', 'Contractor', 'New', 'No', 'Yes']);
});

test('unknown facts leave every box empty', () => {
  const job = changeJob(createPermitJob(DEFAULT_PERMIT_INPUTS), { plan: getPlan(createGridJob()) });
  expect(listCheckedLabels(renderApplicationPage(job).markup)).toEqual([]);
});

test('markup in a name stays text', () => {
  const job = createPermitJob({ owner: { ...COMPLETE_PERMIT_INPUTS.owner, name: '<i>A & B' } });
  expect(renderApplicationPage(job).markup).toContain('&#60;i&#62;A &#38; B');
});

test('the template decides the title, blocks and fields', () => {
  const job = createPermitJob();
  const fields = [
    { label: 'Footage', kind: 'text' as const, valueKey: 'fence_length', columnSpan: 12 },
  ];
  const formTemplate = {
    id: 'other',
    title: 'Other Title',
    blocks: [{ title: 'Only', notices: [], fields }],
  };
  const { markup } = renderApplicationPage(
    changeJob(job, { city: { ...job.property.city!, formTemplate } }),
  );
  expect(markup).toMatch(/Other Title.*1\. Only.*Footage.*212\.0 ft/s);
  expect(markup).not.toContain('Nguyễn');
});
