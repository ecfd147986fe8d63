import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import { createMemoryFiles } from '@/dev/memoryFiles';
import { recordEdit, undoPlanEdit } from '@/lib/jobs/history';
import { getJob, saveJob } from '@/lib/jobs/store';
import { importSurvey, stagePdfPage, stageSurveyPdf } from '@/lib/jobs/survey';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { listIncludedSections } from '@/lib/model/sections';
import { renderMarkedSurvey } from '@/lib/packet/sections/markedSurvey';
import { setShapedLot, setTracedLot } from '@/lib/plan/lotReplacement';
import { updateSite } from '@/lib/plan/siteEdits';
import { getHeading, getNorthFromStreet } from '@/lib/site/compass';
import { createRectangularLot } from '@/lib/site/lotShapes';
import { createTracedSides } from '@/lib/site/outline';
import {
  createPageToPlan,
  getSurveyUpDirection,
  matchSurvey,
  scaleSurvey,
} from '@/lib/site/survey';
import { diskFonts } from '@/test/fakes/fonts';
import { createCoveredJob } from '@/test/fixtures/jobs';
import { createBackYardPlan, createLot, createSite, EMPTY_PLAN } from '@/test/fixtures/plans';
import { PIE_PICTURE } from '@/test/fixtures/plats';

import { parsePoints, unwrapPlan } from '../plan/support';

const page = { kind: 'pdf', fileName: 'survey.pdf', width: 612, height: 792 } as const;
const corners = parsePoints('0,0 0,120 60,120') as never;
// The default lot at 4 points to the foot, with its street on the left of the page.
const marks = parsePoints('50,100 530,100 530,340') as never;
const survey = matchSurvey(page, marks, corners);

describe('matching', () => {
  test('two corners place the whole page', () => {
    expect(createPageToPlan(survey)({ x: 50, y: 340 })).toEqual({
      x: expect.closeTo(60),
      y: expect.closeTo(0),
    });
  });

  test('the third corner measures a photo’s distortion', () => {
    const skewedMarks = parsePoints('50,100 530,100 538,340') as never;
    expect(matchSurvey(page, skewedMarks, corners).checkErrorFt).toBeCloseTo(2);
  });

  test('with no lot, two lengths give the scale and the check', () => {
    expect(scaleSurvey(page, marks, [120, 61.5], { x: 0, y: 0 }).checkErrorFt).toBeCloseTo(1.5);
  });

  test('by the survey’s own lengths, it is centered on a county side that is too short', () => {
    const side = { start: { x: 0, y: 2 }, end: { x: 0, y: 118 } };
    expect(scaleSurvey(page, marks, [120, 60], side).controlPoints[0].point).toEqual({
      x: expect.closeTo(0),
      y: expect.closeTo(0),
    });
  });
});

describe('on an empty plan', () => {
  const { frontLeft, frontMiddle, frontRight, rearRight, rearLeft } = PIE_PICTURE;
  const photo = scaleSurvey(page, [rearLeft, rearRight, frontRight], [165.23, 120], { x: 0, y: 0 });
  const plan = updateSite(EMPTY_PLAN, { survey: photo });
  const toPlan = createPageToPlan(photo);
  const sides = createTracedSides([
    { point: toPlan(frontLeft), curvePoint: toPlan(frontMiddle) },
    ...[frontRight, rearRight, rearLeft].map((pixel) => ({ point: toPlan(pixel) })),
  ]);
  const { site } = unwrapPlan(setTracedLot(plan, sides));

  test('a traced curve has its radius', () => {
    expect(site.lot.lotLines[0].radiusFt).toBeCloseTo(50, 1);
  });

  test('the survey turns with the traced lot', () => {
    expect(getHeading(getSurveyUpDirection(site.survey))).toBeCloseTo(17.74, 1);
  });

  test('a typed lot leaves the survey unmatched', () => {
    const result = setShapedLot(plan, createRectangularLot(60, 120));
    expect(unwrapPlan(result).site.survey.checkErrorFt).toBeNull();
  });
});

test('a street to the east puts west at the top of the plan', () => {
  expect(getHeading(getNorthFromStreet(createLot(), 2))).toBeCloseTo(270);
});

describe('a survey’s file', () => {
  const createServices = () => ({
    files: createMemoryFiles(),
    cache: createMemoryFiles(),
    fonts: diskFonts,
  });

  async function createPdf() {
    const document = await PDFDocument.create();
    document.addPage([612, 792]).drawText('Survey');
    document.addPage([792, 1224]).drawText('Sheet 2');
    document.getPage(1).setRotation(degrees(90));
    return document.save();
  }

  async function stagePdf(jobId, services) {
    const bytes = await createPdf();
    return stageSurveyPdf(
      jobId,
      { name: 'Survey.pdf', sizeBytes: bytes.length, readBytes: async () => bytes },
      services,
    );
  }

  async function renderSection(changes = {}, hasFile = true) {
    const services = createServices();
    const job = createCoveredJob({
      plan: createBackYardPlan({ site: createSite({ survey: { ...survey, ...changes } }) }),
    });
    if (hasFile)
      await services.files.writeBytes(getJobFilePath(job.id, page.fileName), await createPdf());
    const addWarning = jest.fn();
    const parts = renderMarkedSurvey({ job, ...services, addWarning } as never);
    return { parts, messages: addWarning.mock.calls.map(([warning]) => warning.message) };
  }

  test('is one page of a PDF, measured as it is displayed', async () => {
    const services = createServices();
    const { pdf } = await stagePdf('job', services);
    expect((await stagePdfPage('job', pdf.bytes, 1, services)).page).toMatchObject({
      width: 1224,
      height: 792,
    });
  });

  test('joins the packet in one undo step', async () => {
    const [job, services] = [createCoveredJob(), createServices()];
    saveJob(job);
    const staged = await stagePdf(job.id, services);
    await importSurvey(job.id, { ...survey, ...staged.page }, services, (mutate) =>
      recordEdit(job.id, mutate),
    );
    expect(services.files.hasFile(getJobFilePath(job.id, staged.page.fileName))).toBe(true);
    expect(listIncludedSections(getJob(job.id))).toContain('markedSurvey');
    undoPlanEdit(job.id);
    expect(listIncludedSections(getJob(job.id))).not.toContain('markedSurvey');
  });

  test('keeps its page size when marked', async () => {
    const { parts, messages } = await renderSection();
    expect((await parts[0].loadDocument()).getPage(0).getSize()).toEqual({
      width: 612,
      height: 792,
    });
    expect(messages).toEqual([]);
  });

  test('is left out, with a warning, while it is unmatched', async () => {
    expect(await renderSection({ checkErrorFt: null })).toEqual({
      parts: [],
      messages: [expect.stringContaining('match')],
    });
  });

  test('is left out, with a warning, when it is missing', async () => {
    expect(await renderSection({}, false)).toEqual({
      parts: [],
      messages: [expect.stringContaining('missing')],
    });
  });

  test('warns of fence beyond its edge', async () => {
    expect((await renderSection({ width: 400 })).messages).toEqual([
      expect.stringContaining('off the edge'),
    ]);
  });
});
