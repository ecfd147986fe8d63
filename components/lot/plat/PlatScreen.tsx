import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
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
import { describeStreetDirection, type PlatSolution, solvePlat } from '@/lib/site/plat/solvePlat';
import { useIsShort, useIsWide } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { saveLot } from '../editor/commands';
import { BOW_OPTIONS } from '../sheets/fields';
import { PlatDrawing } from './PlatDrawing';
import { BLANK_ROW, usePlatDraft } from './usePlatDraft';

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
  const [plat, setPlat] = usePlatDraft(job);
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const [refusedPlat, setRefusedPlat] = useState<Plat | null>(null);
  const solution = useMemo(() => solvePlat(plat), [plat]);
  const problem = refusedPlat === plat ? solution.problem : null;
  useAnnouncement(problem?.message);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const faultyIndexes = problem?.rowIndexes ?? [];

  const handleSave = (): void => {
    Keyboard.dismiss();
    if (!solution.sides) return setRefusedPlat(plat);
    saveLot(job.id, getPlan(job), setPlatLot(getPlan(job), solution.sides, plat));
    setPlat(undefined);
    navigateBack();
  };
  const changeRow = (index: number, row: Row): void =>
    setPlat({
      ...plat,
      rows: plat.rows.map((other, otherIndex) => (otherIndex === index ? row : other)),
    });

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
            {solution.sides && solution.variantCount > 1 && (
              <Button
                label={`Street to the ${describeStreetDirection(solution.sides)}. Flip?`}
                variant="plain"
                icon={RefreshCw}
                isCompact
                onPress={() => setPlat({ ...plat, variantIndex: plat.variantIndex + 1 })}
              />
            )}
            <Button label="Save" onPress={handleSave} />
          </>
        )
      }
    >
      <Text variant="caption" color="textMuted">
        Start at the street and go clockwise, typing each bearing and distance as printed. For a
        curve, type its radius and length: R&nbsp;50&nbsp;L&nbsp;48.2.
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
          onPress={() => setPlat({ ...plat, rows: [...plat.rows, BLANK_ROW] })}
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
