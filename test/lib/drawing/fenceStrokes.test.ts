import { buildFenceGeometry, getHandleRadii } from '@/lib/drawing/fenceGeometry';
import { drawFenceLines } from '@/lib/drawing/fenceStrokes';
import { MAX_STYLE_COUNT } from '@/lib/plan/limits';
import { createStyle } from '@/lib/plan/styleEdits';
import { createGate, createPlan } from '@/test/fixtures/plans';

const styles = Array.from({ length: MAX_STYLE_COUNT }, () => createStyle('vinyl'));
const BLACK_AND_WHITE = { ink: 'black', muted: 'black', paper: 'white' };
const lines = [{ start: { x: 0, y: 0 }, end: { x: 100, y: 0 } }];

test('every style and status looks different in black and white', () => {
  const segments = [
    ...styles.map((style) => ({ style, constructionStatus: 'new' })),
    ...['existing', 'neighbor', 'to_remove'].map((constructionStatus) => ({
      style: styles[0],
      constructionStatus,
    })),
  ];

  const drawings = segments.map((segment) =>
    JSON.stringify(drawFenceLines([{ segment, lines }], { styles, colors: BLACK_AND_WHITE })),
  );

  expect(new Set(drawings).size).toBe(MAX_STYLE_COUNT + 3);
});

test('new fence is painted over the fence that it replaces', () => {
  const parts = ['new', 'to_remove'].map((constructionStatus) => ({
    segment: { style: styles[0], constructionStatus },
    lines,
  }));

  const shapes = drawFenceLines(parts, { styles, colors: { ...BLACK_AND_WHITE, ink: 'orange' } });

  expect(shapes.map(({ stroke }) => stroke)).toEqual(['black', 'orange']);
});

test('a handle does not reach a gate on a short return', () => {
  const plan = createPlan(
    [
      [0, 0],
      [6, 0],
    ],
    { gates: [createGate({ offsetFt: 0.5 })] },
  );

  const handles = [...getHandleRadii(buildFenceGeometry(plan)).values()];

  expect(handles.map(({ radiusFt }) => radiusFt)).toEqual([0.5, 1.5]);
});
