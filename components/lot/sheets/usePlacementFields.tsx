import { type ReactNode, useState } from 'react';

import { Field } from '@/components/ui/Field';
import { formatLengthInput, LENGTH_INPUT_PROPS } from '@/components/ui/LengthField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Point } from '@/lib/geometry/point';
import type { Lot } from '@/lib/model/site';
import { SIDE_LENGTH_RANGE } from '@/lib/site/outline';
import type { LotSide } from '@/lib/site/sideNames';
import { findPlacement, measureToSide, type SideDistance } from '@/lib/site/structureDistances';

import { createOptionalSizeSchema, FieldPair } from './fields';

const AXES: LotSide[][] = [
  ['Front', 'Rear'],
  ['Left', 'Right'],
];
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

/** The distances from `ring`, which is one point for a tree or a note, to two lot lines. */
export function usePlacementFields(lot: Lot | null, ring: Point[]): PlacementFields {
  const measure = (side: LotSide): number | null => lot && measureToSide(lot, ring, side);
  const axes = AXES.map((sides) => sides.filter((side) => measure(side) !== null));
  const [entries, setEntries] = useState((): Entry[] =>
    axes.map((sides) => ({
      side: [...sides].sort((a, b) => (measure(a) ?? 0) - (measure(b) ?? 0))[0],
    })),
  );
  if (!lot || axes.some(({ length }) => length === 0)) {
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
          options={axes[index].map((value) => ({ label: value, value }))}
          value={side}
          onChange={(value) => setEntry(index, { side: value })}
        />
        <Field
          {...LENGTH_INPUT_PROPS}
          label={`Distance from the ${side.toLowerCase()} lot line`}
          isLabelHidden
          value={text ?? (isOver ? '' : formatLengthInput(measuredFt))}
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
        Distance from the lot lines
      </Text>
      <FieldPair>
        {first}
        {second}
      </FieldPair>
    </Column>
  );
  return { fields, resolveOffset };
}
