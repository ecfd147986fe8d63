import {
  concatTransformationMatrix,
  grayscale,
  LineCapStyle,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  radians,
  rgb,
  StandardFonts,
} from '@cantoo/pdf-lib';

import { getTextRotation, listCentersAlong } from '@/lib/drawing/canvasLabels/label';
import { buildFenceGeometry, type SegmentGeometry } from '@/lib/drawing/fenceGeometry';
import { LabelPlacer } from '@/lib/drawing/labelPlacer';
import { formatPath, formatSegmentsPath, type ToCanvas } from '@/lib/drawing/paths';
import { type CanvasPoint, rotatePoint } from '@/lib/geometry/point';
import { getDirection } from '@/lib/geometry/segment';
import { getPlan, type Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import type { Survey } from '@/lib/model/site';
import { DocumentError } from '@/lib/pdf/documentError';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';
import { createPhotoPdf, getPhotoBounds } from '@/lib/pdf/photoPage';
import { listNewSegments } from '@/lib/plan/segments';
import { getYardSide } from '@/lib/plan/yardSide';
import { createPlanToPage } from '@/lib/site/survey';
import { formatLength } from '@/lib/text/format';

import type { InsertedPart, SectionContext } from './section';

const RED = rgb(0.86, 0.06, 0.06);
const LETTER_WIDTH = 612;
/** In points on a Letter page. A larger sheet scales them. */
const SIZES = { fence: 2.25, gate: 0.9, font: 8, labelGap: 4, keyInset: 12 };
const LABEL_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
const KEY_TEXT = 'RED: proposed fence, added by the applicant. It is not part of the survey.';

/** `toCanvas` gives points from the top left corner of the upright page. */
type Sheet = {
  page: PDFPage;
  font: PDFFont;
  width: number;
  height: number;
  unit: number;
  toCanvas: ToCanvas;
};

function measureLabel({ font, unit }: Sheet, text: string): { width: number; height: number } {
  const fontSize = SIZES.font * unit;
  return { width: font.widthOfTextAtSize(text, fontSize) + fontSize / 2, height: fontSize * 1.3 };
}

/** Red text on a translucent white box. `rotationRad` is clockwise. */
function drawLabel(sheet: Sheet, text: string, center: CanvasPoint, rotationRad: number): void {
  const { page, font, unit } = sheet;
  const { width, height } = measureLabel(sheet, text);
  const size = SIZES.font * unit;
  const getPosition = (x: number, y: number): { x: number; y: number } => {
    const offset = rotatePoint({ x, y }, -rotationRad);
    return { x: center.x + offset.x, y: sheet.height - center.y + offset.y };
  };
  const rotate = radians(-rotationRad);
  page.drawRectangle({
    ...getPosition(-width / 2, -height / 2),
    width,
    height,
    rotate,
    color: grayscale(1),
    opacity: 0.8,
  });
  page.drawText(text, {
    ...getPosition(size / 4 - width / 2, -size * 0.35),
    font,
    size,
    rotate,
    color: RED,
  });
}

function drawFence({ page, height, unit, toCanvas }: Sheet, geometries: SegmentGeometry[]): void {
  const gates = geometries.flatMap((geometry) => geometry.gates);
  const strokes = [
    {
      path: formatSegmentsPath(
        geometries.flatMap(({ spans }) => spans),
        toCanvas,
      ),
      width: SIZES.fence,
    },
    {
      path: formatSegmentsPath(
        gates.flatMap(({ leaves }) => leaves),
        toCanvas,
      ),
      width: SIZES.gate,
    },
    {
      path: gates.flatMap(({ arcs }) => arcs.map((arc) => formatPath(arc, toCanvas))).join(''),
      width: SIZES.gate,
    },
  ];
  for (const { path, width } of strokes.filter((stroke) => stroke.path !== '')) {
    page.drawSvgPath(path, {
      x: 0,
      y: height,
      borderColor: RED,
      borderWidth: width * unit,
      borderLineCap: LineCapStyle.Round,
    });
  }
}

/** Each segment's letter and length go inside the yard, since the survey's own text lies along the lot lines. */
function drawSegmentLabels(sheet: Sheet, job: Job): void {
  const plan = getPlan(job);
  const placer = new LabelPlacer({ minX: 0, minY: 0, maxX: sheet.width, maxY: sheet.height });
  const segments = listNewSegments(plan);
  const lines = segments.map(({ start, end }) => ({
    start: sheet.toCanvas(start),
    end: sheet.toCanvas(end),
  }));
  lines.forEach((line) => placer.avoidLine(line));
  for (const arc of buildFenceGeometry(plan).flatMap(({ gates }) =>
    gates.flatMap(({ arcs }) => arcs),
  )) {
    placer.avoidPath(arc.map(sheet.toCanvas));
  }
  segments.forEach((segment, index) => {
    const rotationRad = getTextRotation(getDirection(lines[index]));
    // The page mirrors the plane, so a positive gap is on the segment's right side.
    const gap = SIZES.labelGap * sheet.unit * (getYardSide(plan, segment) === 'left' ? -1 : 1);
    const placements = [
      `${segment.label} ${formatLength(segment.lengthFt)}`,
      segment.label,
    ].flatMap((text) => {
      const label = { ...measureLabel(sheet, text), rotationRad };
      return [gap, -gap]
        .flatMap((sideGap) => listCentersAlong(lines[index], label, sideGap, LABEL_FRACTIONS))
        .map((center) => ({ text, label, center }));
    });
    const placement = placer.reservePlacement(placements);
    if (placement) drawLabel(sheet, placement.text, placement.center, rotationRad);
  });
}

async function markSurvey(job: Job, survey: Survey, bytes: Uint8Array): Promise<PDFDocument> {
  const isPhoto = survey.kind === 'photo';
  const document = await loadPdf(isPhoto ? await createPhotoPdf(bytes) : bytes);
  const [page] = document.getPages();
  const { width, height, matrix } = getPageGeometry(page);
  const bounds = isPhoto
    ? getPhotoBounds(survey, { width, height })
    : { minX: 0, minY: 0, maxX: width };
  const toPage = createPlanToPage(survey);
  const scale = (bounds.maxX - bounds.minX) / survey.width;
  const sheet: Sheet = {
    page,
    width,
    height,
    font: document.embedStandardFont(StandardFonts.HelveticaBold),
    unit: Math.min(width, height) / LETTER_WIDTH,
    toCanvas(point) {
      const { x, y } = toPage(point);
      return { x: bounds.minX + x * scale, y: bounds.minY + y * scale };
    },
  };
  page.pushOperators(pushGraphicsState(), concatTransformationMatrix(...matrix));
  drawFence(
    sheet,
    buildFenceGeometry(getPlan(job)).filter(({ segment }) => segment.isNew),
  );
  drawSegmentLabels(sheet, job);
  drawLabel(sheet, KEY_TEXT, { x: width / 2, y: SIZES.keyInset * sheet.unit }, 0);
  page.pushOperators(popGraphicsState());
  return document;
}

function isFenceOnPage(job: Job, survey: Survey): boolean {
  return listNewSegments(getPlan(job))
    .flatMap(({ start, end }) => [start, end])
    .map(createPlanToPage(survey))
    .every(({ x, y }) => x >= 0 && x <= survey.width && y >= 0 && y <= survey.height);
}

/** The user's survey with the new fence in red. A PDF keeps its size and scale. */
export function renderMarkedSurvey({ job, files, addWarning }: SectionContext): InsertedPart[] {
  const { survey } = job.property.site;
  if (!survey) return [];
  const path = getJobFilePath(job.id, survey.fileName);
  const warn = (message: string): void =>
    addWarning({ message, screenName: 'lot', params: { action: 'survey' } });
  if (!files.hasFile(path)) {
    warn('Your survey is missing from this device');
    return [];
  }
  if (survey.checkErrorFt === null) {
    warn('Your survey is left out until you match it to the lot');
    return [];
  }
  if (!isFenceOnPage(job, survey)) warn('Part of the fence is off the edge of your survey');
  const loadDocument = async (): Promise<PDFDocument> =>
    markSurvey(job, survey, await files.readBytes(path)).catch(() => {
      throw new DocumentError('Your survey is damaged. Add it again under Lot.');
    });
  return [{ pageCount: 1, loadDocument }];
}
