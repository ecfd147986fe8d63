import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { formatMeasuredInput, LengthField } from '@/components/ui/LengthField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { getPlan } from '@/lib/model/job';
import type { Site } from '@/lib/model/site';
import { isRefusal } from '@/lib/plan/editResult';
import { setShapedLot } from '@/lib/plan/lotReplacement';
import { createCornerLot, createPieLot, createRectangularLot } from '@/lib/site/lotShapes';
import { type Side, SIDE_LENGTH_RANGE } from '@/lib/site/outline';
import type { LotSide } from '@/lib/site/sideNames';
import { isStreetRole } from '@/lib/site/yards/frontages';
import { splitIntoChunks } from '@/lib/utils/splitIntoChunks';

import { saveLot, setSelection } from '../editor/commands';
import { closeSheet, fitToPlan } from '@/components/plan/editor';
import type { LotEditorProps, LotShape } from '../editor/store';
import { OutlineDrawing } from '../OutlineDrawing';
import { createOptionalSizeSchema, createSizeSchema, FieldPair, PrefilledField } from './fields';

type Options = { isFrontCurved: boolean; streetSide: 'left' | 'right' };

type ShapeDefinition = {
  title: string;
  /** Each starts with the length of `side`. The drawing uses `sampleFt` while it is empty. */
  fields: { label: string; side: LotSide; sampleFt: number }[];
  /** Null when no such lot has these lengths. */
  build: (lengthsFt: number[], radiusFt: number, options: Options) => Side[] | null;
};

const RECTANGLE_FIELDS: ShapeDefinition['fields'] = [
  { label: 'Width at the street', side: 'Front', sampleFt: 70 },
  { label: 'Depth', side: 'Left', sampleFt: 100 },
];

export const SHAPES: Record<LotShape, ShapeDefinition> = {
  rectangle: {
    title: 'Rectangle',
    fields: RECTANGLE_FIELDS,
    build: ([widthFt, depthFt]) => createRectangularLot(widthFt, depthFt),
  },
  corner: {
    title: 'Corner lot',
    fields: RECTANGLE_FIELDS,
    build: ([widthFt, depthFt], radiusFt, { streetSide }) =>
      radiusFt < Math.min(widthFt, depthFt)
        ? createCornerLot({ widthFt, depthFt, radiusFt }, streetSide)
        : null,
  },
  pie: {
    title: 'Pie or wedge',
    fields: [
      { label: 'Front', side: 'Front', sampleFt: 45 },
      { label: 'Rear', side: 'Rear', sampleFt: 130 },
      { label: 'Left', side: 'Left', sampleFt: 110 },
      { label: 'Right', side: 'Right', sampleFt: 110 },
    ],
    build: ([frontFt, rearFt, leftFt, rightFt], _, { isFrontCurved }) =>
      createPieLot({ frontFt, rearFt, leftFt, rightFt }, isFrontCurved),
  },
};

const STREET_SIDE_OPTIONS = [
  { label: 'On the left', value: 'left' },
  { label: 'On the right', value: 'right' },
] as const;

const sizeSchema = createSizeSchema('a length', { ...SIDE_LENGTH_RANGE, minFt: 10 });
const radiusSchema = createOptionalSizeSchema('a radius', { minFt: 0, maxFt: 500 });
const formSchema = z.object({ lengths: z.array(sizeSchema.optional()), radius: radiusSchema });

/** Undefined unless the lot has four sides, since a cut or rounded corner shortens two of them. */
function findSideLength(site: Site, side: LotSide): number | undefined {
  const { lotLines } = buildSiteGeometry(site);
  return lotLines.length === 4 ? lotLines.find(({ name }) => name === side)?.lengthFt : undefined;
}

/** Enters a lot for which only lengths are known. */
export function ShapeSheet({ editor, shape }: LotEditorProps & { shape: LotShape }): ReactElement {
  const plan = getPlan(editor.job);
  const { title, fields, build } = SHAPES[shape];
  const [options, setOptions] = useState<Options>({ isFrontCurved: true, streetSide: 'right' });
  const savedLengthsFt = fields.map(({ side }) => findSideLength(plan.site, side));
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      lengths: savedLengthsFt.map((lengthFt) => (lengthFt === undefined ? '' : undefined)),
      radius: '',
    },
  });
  const [lengthTexts, radiusText] = useWatch({ control, name: ['lengths', 'radius'] });
  const samplesFt = fields.map(({ sampleFt }) => sampleFt);
  const resolveLengths = (typedLengthsFt: (number | undefined)[]): number[] =>
    samplesFt.map((sampleFt, index) => typedLengthsFt[index] ?? savedLengthsFt[index] ?? sampleFt);
  const previewLengthsFt = resolveLengths(
    lengthTexts.map((text) => sizeSchema.safeParse(text).data),
  );
  const preview =
    build(previewLengthsFt, radiusSchema.safeParse(radiusText).data ?? 0, options) ??
    build(samplesFt, 0, options) ??
    [];

  const submitForm = handleSubmit(({ lengths, radius }) => {
    const sides = build(resolveLengths(lengths), radius ?? 0, options);
    if (!sides && shape === 'corner') {
      return setError('radius', {
        message: 'The radius must be less than the width and the depth.',
      });
    }
    const result = sides
      ? setShapedLot(plan, sides)
      : { message: 'The other three sides can’t meet a rear of this length.' };
    if (isRefusal(result)) return setError('lengths.1', result);
    setSelection(editor, null);
    saveLot(editor.job, result);
    fitToPlan(editor, result);
  });

  const inputs = fields.map(({ label }, index) => (
    <PrefilledField
      key={label}
      control={control}
      name={`lengths.${index}`}
      label={label}
      prefill={formatMeasuredInput(savedLengthsFt[index] ?? 0)}
    />
  ));
  return (
    <Sheet title={title} onClose={() => closeSheet(editor)} onSave={submitForm}>
      <View style={styles.preview}>
        <OutlineDrawing
          paths={preview.map(({ path, role }) => ({ path, isStreet: isStreetRole(role) }))}
          margin={12}
          accessibilityLabel="The lot, seen from the street"
        />
      </View>
      {splitIntoChunks(inputs, 2).map(([first, second]) => (
        <FieldPair key={first.key}>
          {first}
          {second}
        </FieldPair>
      ))}
      {shape === 'pie' && (
        <SwitchRow
          title="The street curves"
          value={options.isFrontCurved}
          onChange={(isFrontCurved) => setOptions({ ...options, isFrontCurved })}
        />
      )}
      {shape === 'corner' && (
        <>
          <ChoiceGroup
            label="Side street, as you face the house"
            options={STREET_SIDE_OPTIONS}
            value={options.streetSide}
            onChange={(streetSide) => setOptions({ ...options, streetSide })}
          />
          <LengthField
            control={control}
            name="radius"
            label="Radius, if the corner is rounded"
            placeholder="None"
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { height: 132 } });
