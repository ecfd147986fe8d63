import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { LengthsSheet } from '@/components/ui/LengthsSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getBounds } from '@/lib/geometry/bounds';
import type { Point } from '@/lib/geometry/point';
import type { Plan } from '@/lib/model/plan';
import type { Survey } from '@/lib/model/site';
import { getCornerName } from '@/lib/plan/cornerEdits';
import { validateSize } from '@/lib/plan/limits';
import { getDrawingCenter } from '@/lib/plan/lotReplacement';
import { listCorners, listSides, SIDE_LENGTH_RANGE } from '@/lib/site/outline';
import {
  type CornerTriple,
  createPlanToPage,
  createUnmatchedSurvey,
  listMatchableCorners,
  listPageCorners,
  type MatchedSurvey,
  matchSurvey,
  MAX_CHECK_ERROR_FT,
  scaleSurvey,
  type SurveyPage,
} from '@/lib/site/survey';
import { isStreetRole } from '@/lib/site/yards/frontages';
import { formatLength } from '@/lib/text/format';

import { OutlineDrawing } from '../OutlineDrawing';
import { MarkingScreen } from './MarkingScreen';

const PROMPTS_WITHOUT_LOT = [
  'Tap one end of a long, straight side of your lot.',
  'Tap its other end.',
  'As a check, tap the far end of the next straight side.',
];

type Props = {
  plan: Plan;
  page: SurveyPage;
  uri: string;
  /** For a PDF of several pages. */
  nextPage?: { label: string; onPress: () => void };
  onMatch: (survey: Survey) => void;
  /** Returns to the choice of a photo or a PDF. */
  onBack: () => void;
};

/** Three marked corners: two place the survey, and the third checks it. */
export function MatchStep({ plan, page, uri, nextPage, onMatch, onBack }: Props): ReactElement {
  // A county outline with fewer than three corners has nothing to match.
  const lot = (plan.site.lot?.lotLines.length ?? 0) >= 3 ? plan.site.lot : null;
  const unmatched = useMemo(() => createUnmatchedSurvey(page), [page]);
  const fitBounds = useMemo(() => getBounds(listPageCorners(unmatched)), [unmatched]);
  const [marks, setMarks] = useState<Point[]>([]);
  const [choiceIndex, setChoiceIndex] = useState(0);
  const [lengthsFt, setLengthsFt] = useState<number[]>([]);
  const [sheet, setSheet] = useState<{ kind: 'lengths' } | { kind: 'mismatch'; errorFt: number }>();
  const choices = lot ? listMatchableCorners(lot) : [];
  const cornerIndexes = choices.at(choiceIndex % Math.max(choices.length, 1));
  const corners = lot && (cornerIndexes?.map((index) => listCorners(lot)[index]) as CornerTriple);
  const toPageMarks = (points: Point[]): CornerTriple =>
    points.map(createPlanToPage(unmatched)) as CornerTriple;

  const checkSurvey = (survey: MatchedSurvey): void => {
    if (survey.checkErrorFt > MAX_CHECK_ERROR_FT)
      return setSheet({ kind: 'mismatch', errorFt: survey.checkErrorFt });
    setSheet(undefined);
    onMatch(survey);
  };
  const handleMark = (point: Point): void => {
    const points = [...marks.slice(0, 2), point];
    setMarks(points);
    if (points.length < 3) return;
    if (corners) checkSurvey(matchSurvey(page, toPageMarks(points), corners));
    else setSheet({ kind: 'lengths' });
  };
  const handleLengths = ([firstFt, secondFt]: number[]): void => {
    setLengthsFt([firstFt, secondFt]);
    const anchor = corners ? { start: corners[0], end: corners[1] } : getDrawingCenter(plan);
    checkSurvey(scaleSurvey(page, toPageMarks(marks), [firstFt, secondFt], anchor));
  };
  const keepMarks = (markCount: number): void => {
    setMarks(marks.slice(0, markCount));
    setSheet(undefined);
  };

  const step = Math.min(marks.length, 2);
  const cornerName =
    cornerIndexes && getCornerName(plan.site, { index: cornerIndexes[step] }).toLowerCase();
  const prompt = cornerName
    ? `${step === 2 ? 'As a check, tap' : 'Tap'} the ${cornerName}.`
    : PROMPTS_WITHOUT_LOT[step];
  const illustration = lot && (
    <View style={styles.illustration}>
      <OutlineDrawing
        paths={listSides(lot).map(({ path, role }) => ({ path, isStreet: isStreetRole(role) }))}
        marker={corners?.[step]}
        margin={8}
        accessibilityLabel={`The ${cornerName}`}
      />
    </View>
  );
  const otherCorners = {
    label: 'Use other corners',
    onPress() {
      setChoiceIndex(choiceIndex + 1);
      keepMarks(0);
    },
  };
  const links = [nextPage, lot && otherCorners].flatMap((link) => link ?? []);
  return (
    <MarkingScreen
      title={`Corner ${step + 1} of 3`}
      survey={unmatched}
      uri={uri}
      fitBounds={fitBounds}
      marks={marks}
      path={marks}
      prompt={prompt}
      illustration={illustration}
      actions={[{ label: 'Mark corner', onMark: handleMark }]}
      footer={
        links.length > 0 && (
          <Row isWrapping style={styles.links}>
            {links.map((link) => (
              <Button
                key={link.label}
                {...link}
                variant="plain"
                isCompact
                maxFontScale={OVERLAY_FONT_SCALE}
              />
            ))}
          </Row>
        )
      }
      onUndo={() => keepMarks(marks.length - 1)}
      onBack={onBack}
    >
      {sheet?.kind === 'lengths' && (
        <LengthsSheet
          title="Lengths on the survey"
          fields={['Corner 1 to corner 2', 'Corner 2 to corner 3'].map((label, index) => ({
            label,
            valueFt: lengthsFt.at(index),
            validate: (lengthFt) =>
              validateSize('a length', lengthFt, { ...SIDE_LENGTH_RANGE, minFt: 10 }),
          }))}
          onSubmit={handleLengths}
          onClose={() => keepMarks(2)}
        />
      )}
      {sheet?.kind === 'mismatch' && (
        <Sheet
          title={`Corner 3 is ${formatLength(sheet.errorFt)} off`}
          onClose={() => keepMarks(2)}
          onSave={page.kind === 'photo' ? onBack : undefined}
          saveLabel="Take a flatter photo"
          footer={
            <>
              <Button
                label={lengthsFt.length > 0 ? 'Check the lengths' : 'Go by the survey’s lengths'}
                variant="plain"
                onPress={() => setSheet({ kind: 'lengths' })}
              />
              <Button label="Mark them again" variant="secondary" onPress={() => keepMarks(0)} />
            </>
          }
        >
          <Text color="textMuted">
            It must be within {MAX_CHECK_ERROR_FT} ft.{' '}
            {page.kind === 'photo' &&
              'Lay the page flat, and hold the phone level above its middle. '}
            {lot &&
              lengthsFt.length === 0 &&
              'If the plan’s lot lines are what is off, go by the survey’s lengths.'}
          </Text>
        </Sheet>
      )}
    </MarkingScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 76, height: 76 },
  links: { justifyContent: 'center' },
});
