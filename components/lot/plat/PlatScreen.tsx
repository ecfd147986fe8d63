import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Field } from '@/components/ui/Field';
import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plat } from '@/lib/model/site';
import { setPlatLot } from '@/lib/plan/lotReplacement';
import { MAX_SIDE_COUNT } from '@/lib/site/outline';
import { formatCall } from '@/lib/site/plat/parseCall';
import { type PlatSolution, solvePlat } from '@/lib/site/plat/solvePlat';
import { useIsShort, useIsWide } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { saveLot } from '../editor/commands';
import { BOW_OPTIONS } from '../sheets/fields';
import { PlatDrawing } from './PlatDrawing';
import { BLANK_ROW, type PlatDraft, usePlatDraft } from './usePlatDraft';

/** Keeps a bearing with seconds and a distance within a phone's field. */
const CALL_MAX_FONT_SCALE = 1.6;

type Row = Plat['rows'][number];

type RowProps = {
  index: number;
  row: Row;
  call: PlatSolution['calls'][number];
  isFocused: boolean;
  isLast: boolean;
  /** The lot was refused because of this side. */
  isFaulty: boolean;
  onChange: (row: Row) => void;
  onFocusChange: (isFocused: boolean) => void;
};

const DRAWING_HEIGHT = { regular: 208, short: 140 };
const VARIANT_PROBLEM = { message: 'Choose which way the street is.', rowIndexes: [] };

/** Numbers the variants that have the street in the same direction. */
function listVariantOptions(directions: string[]): { label: string; value: number }[] {
  return directions.map((direction, value) => {
    const earlierCount = directions.slice(0, value).filter((other) => other === direction).length;
    return { label: earlierCount > 0 ? `${direction} (${earlierCount + 1})` : direction, value };
  });
}

function CallRow({
  index,
  row,
  call,
  isFocused,
  isLast,
  isFaulty,
  onChange,
  onFocusChange,
}: RowProps): ReactElement {
  const readCall = call && 'lengthFt' in call ? call : null;
  const message = call && 'message' in call ? call.message : undefined;
  const reading = readCall ? formatCall(readCall) : undefined;
  // An unfinished call is no error until the user leaves it.
  const error = isFocused && !isFaulty ? undefined : (message ?? (isFaulty ? reading : undefined));
  return (
    <Column gap="sm">
      <Field
        label={index === 0 ? 'Side 1, on the street' : `Side ${index + 1}`}
        value={row.text}
        placeholder={index === 0 ? 'N 42 15 30 E 118.40' : undefined}
        hint={reading}
        error={error}
        maxFontSizeMultiplier={CALL_MAX_FONT_SCALE}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType={isLast ? 'done' : 'next'}
        onChangeText={(text) => onChange({ ...row, text })}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      {readCall?.radiusFt ? (
        <ChoiceGroup
          label={`Side ${index + 1} bows`}
          options={BOW_OPTIONS}
          value={row.bow}
          onChange={(bow) => onChange({ ...row, bow })}
        />
      ) : null}
    </Column>
  );
}

/** Enters the lot by the bearings and distances of a plat or a deed. */
export function PlatScreen({ job }: { job: Job }): ReactElement {
  const isWide = useIsWide();
  const drawingHeight = DRAWING_HEIGHT[useIsShort() ? 'short' : 'regular'];
  const [draft, setDraft] = usePlatDraft(job);
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const [refusedDraft, setRefusedDraft] = useState<PlatDraft | null>(null);
  const plat = useMemo(() => ({ variantIndex: 0, ...draft }), [draft]);
  const solution = useMemo(() => solvePlat(plat), [plat]);
  const { streetDirections, isClosedAsTyped } = solution;
  // A guess between the variants would turn north around on the plot plan.
  const isVariantKnown =
    draft.variantIndex !== undefined || isClosedAsTyped || streetDirections.length < 2;
  const problem = refusedDraft === draft ? (solution.problem ?? VARIANT_PROBLEM) : null;
  useAnnouncement(problem?.message);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const faultyIndexes: number[] = problem?.rowIndexes ?? [];

  const handleSave = (): void => {
    Keyboard.dismiss();
    if (!solution.sides || !isVariantKnown) return setRefusedDraft(draft);
    saveLot(job, setPlatLot(getPlan(job), solution.sides, plat));
    setDraft(undefined);
    navigateBack();
  };
  const changeRow = (index: number, row: Row): void =>
    setDraft({ rows: plat.rows.map((other, otherIndex) => (otherIndex === index ? row : other)) });

  const drawing = (
    <PlatDrawing solution={solution} focusedIndex={focusedIndex} faultyIndexes={faultyIndexes} />
  );
  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Lot from a plat" />
          {!isWide && <View style={[styles.drawing, { height: drawingHeight }]}>{drawing}</View>}
        </>
      }
      aside={drawing}
      // Above a keyboard, a footer would leave a small phone no room for the field.
      footer={
        !isKeyboardVisible && (
          <>
            {problem && (
              <Text variant="captionStrong" color="fail" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
                {problem.message}
              </Text>
            )}
            {streetDirections.length > 1 && (
              <Card>
                <ChoiceGroup
                  label="The street is to the"
                  options={listVariantOptions(streetDirections)}
                  value={isVariantKnown ? plat.variantIndex % streetDirections.length : null}
                  onChange={(variantIndex) => setDraft({ ...draft, variantIndex })}
                />
              </Card>
            )}
            <Button label="Save" onPress={handleSave} />
          </>
        )
      }
    >
      <Text variant="caption" color="textMuted">
        Go clockwise, typing each side as printed. For a curve, type its radius and length:
        R&nbsp;50&nbsp;L&nbsp;48.2.
      </Text>
      <Card>
        {plat.rows.map((row, index) => (
          <CallRow
            key={index}
            index={index}
            row={row}
            call={solution.calls[index]}
            isFocused={index === focusedIndex}
            isLast={index === plat.rows.length - 1}
            isFaulty={faultyIndexes.includes(index)}
            onChange={(changedRow) => changeRow(index, changedRow)}
            onFocusChange={(isFocused) => setFocusedIndex(isFocused ? index : null)}
          />
        ))}
      </Card>
      {plat.rows.length < MAX_SIDE_COUNT ? (
        <Button
          label="Add a side"
          variant="secondary"
          icon={Plus}
          onPress={() => setDraft({ ...draft, rows: [...draft.rows, BLANK_ROW] })}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          A lot can have up to {MAX_SIDE_COUNT} sides.
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  drawing: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
