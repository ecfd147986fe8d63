import { type ReactNode, useState } from 'react';

import { Field } from '@/components/ui/Field';
import { formatMeasuredInput, LENGTH_INPUT_PROPS } from '@/components/ui/LengthField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Point } from '@/lib/geometry/point';
import type { Lot } from '@/lib/model/site';
import { SIDE_LENGTH_RANGE } from '@/lib/site/outline';
import { getSideName, type LotSide } from '@/lib/site/sideNames';
import {
  findPlacement,
  listNearestSides,
  measureToSide,
  OPPOSITE_SIDES,
  type SideDistance,
} from '@/lib/site/structureDistances';

import { createOptionalSizeSchema, FieldPair } from './fields';

const distanceSchema = createOptionalSizeSchema('a distance', { ...SIDE_LENGTH_RANGE, minFt: 0 });
const NO_OFFSET: Point = { x: 0, y: 0 };

/** `text` is undefined while the field shows the measured distance. */
type Entry = { side: LotSide; text?: string; error?: string };

type PlacementFields = {
  /** Null unless the lot has a side on each axis. */
  fields: ReactNode;
  /** The translation that gives `newRing` the distances shown; null after marking an error. */
  resolveOffset: (newRing: Point[]) => Point | null;
};

/** The distances from `ring`, which is one point for a tree, a note or a post, to two lot lines. */
export function usePlacementFields(
  lot: Lot | null,
  ring: Point[],
  title = 'Distance from the lot lines',
): PlacementFields {
  const measure = (side: LotSide): number | null => lot && measureToSide(lot, ring, side);
  const [entries, setEntries] = useState((): Entry[] =>
    lot ? listNearestSides(lot, ring).map(({ side }) => ({ side })) : [],
  );
  if (!lot || entries.length < OPPOSITE_SIDES.length) {
    return { fields: null, resolveOffset: () => NO_OFFSET };
  }
  const setEntry = (index: number, entry: Entry): void =>
    setEntries(entries.map((other, otherIndex) => (otherIndex === index ? entry : other)));

  const resolveOffset = (newRing: Point[]): Point | null => {
    const results = entries.map(({ text = '' }) => distanceSchema.safeParse(text));
    if (results.some(({ success }) => !success)) {
      setEntries(
        entries.map((entry, index) => ({
          ...entry,
          error: results[index].error?.issues[0].message,
        })),
      );
      return null;
    }
    const [first, second] = entries.map(({ side }, index): SideDistance => ({
      side,
      distanceFt: results[index].data ?? measure(side) ?? 0,
    }));
    const offset = findPlacement(lot, newRing, [first, second]);
    const isTyped = results.map(({ data }) => data !== null);
    if (offset || !isTyped.includes(true)) return offset ?? NO_OFFSET;
    setEntries(
      entries.map((entry, index) => ({
        ...entry,
        error: isTyped[index] ? 'It doesn’t fit on the lot there.' : undefined,
      })),
    );
    return null;
  };

  const [first, second] = entries.map(({ side, text, error }, index) => {
    const measuredFt = measure(side) ?? 0;
    const isOver = measuredFt < -0.005;
    return (
      <Column key={index} gap="sm">
        <SegmentedControl
          label="Lot line to measure from"
          options={OPPOSITE_SIDES[index]
            .filter((value) => measure(value) !== null)
            .map((value) => ({ label: getSideName(lot, value), value }))}
          value={side}
          onChange={(value) => setEntry(index, { side: value })}
        />
        <Field
          {...LENGTH_INPUT_PROPS}
          label={`Distance from the ${getSideName(lot, side).toLowerCase()} lot line`}
          isLabelHidden
          value={text ?? (isOver ? '' : formatMeasuredInput(measuredFt))}
          placeholder={isOver ? 'Over it' : undefined}
          error={error}
          onChangeText={(value) => setEntry(index, { side, text: value })}
        />
      </Column>
    );
  });
  const fields = (
    <Column gap="xs">
      <Text variant="captionStrong" color="textMuted">
        {title}
      </Text>
      <FieldPair>
        {first}
        {second}
      </FieldPair>
    </Column>
  );
  return { fields, resolveOffset };
}
