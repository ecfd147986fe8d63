import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { FormField } from '@/components/ui/FormField';
import { formatLengthInput, formatMeasuredInput, lengthSchema } from '@/components/ui/LengthField';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { getSweepThrough } from '@/lib/geometry/arc';
import { getPlan } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import type { Lot, LotLineRole } from '@/lib/model/site';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import { isParallelogram, setLotLineLength, setLotLineRadius } from '@/lib/plan/lotEdits';
import {
  EASEMENT_WIDTH_RANGE,
  setEasement,
  setLotLineRole,
  setStreetName,
} from '@/lib/plan/siteEdits';
import { RADIUS_RANGE } from '@/lib/site/outline';
import { getChord, isStreetRole } from '@/lib/site/yards/frontages';

import { addCorner, applyEdit } from '../editor/commands';
import { closeSheet } from '@/components/plan/editor';
import type { LotEditorProps } from '../editor/store';
import { OutlineDrawing } from '../OutlineDrawing';
import { BOW_OPTIONS, createOptionalSizeSchema, FieldPair, PrefilledField } from './fields';

const ROLE_OPTIONS: { label: string; value: LotLineRole }[] = [
  { label: 'The front street', value: 'front' },
  { label: 'A side street', value: 'street_side' },
  { label: 'A neighbor or open land', value: 'side_rear' },
  { label: 'An alley', value: 'alley' },
];
const MAX_STREET_NAME_LENGTH = 60;

// A county's side can be of any length, so the range applies only to a changed one.
const formSchema = z.object({
  length: lengthSchema.optional(),
  radius: createOptionalSizeSchema('a radius', RADIUS_RANGE).optional(),
  easement: createOptionalSizeSchema('a width', EASEMENT_WIDTH_RANGE).optional(),
  streetName: z
    .string()
    .max(MAX_STREET_NAME_LENGTH, `Use up to ${MAX_STREET_NAME_LENGTH} characters.`),
});

type FieldName = keyof z.infer<typeof formSchema>;
type Props = LotEditorProps & { lot: Lot; lotLineIndex: number };

/** One lot line's length, curve, role, street name and easement, saved as one step. */
export function LotLineSheet({ editor, lot, lotLineIndex: index }: Props): ReactElement {
  const plan = getPlan(editor.job);
  const { name, lotLine, path, midpoint } = buildSiteGeometry(plan.site).lotLines[index];
  const easement = plan.site.easements.find(({ lotLineIndex }) => lotLineIndex === index);
  const savedBow = getSweepThrough(getChord(path), midpoint) < -1e-6 ? 'out' : 'in';
  const [role, setRole] = useState(lotLine.role);
  const [bow, setBow] = useState<'in' | 'out'>(savedBow);
  const [keepsParallelogram, setKeepsParallelogram] = useState(true);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { streetName: lotLine.streetName ?? lotLine.formerStreetName ?? '' },
  });
  const [lengthText, radiusText] = useWatch({ control, name: ['length', 'radius'] });
  const savedRadiusFt = lotLine.radiusFt ?? null;
  const applyCurve = (draft: Plan, radiusFt = savedRadiusFt, lengthFt?: number): EditResult => {
    const isReshaped = radiusFt !== null && (lengthFt !== undefined || bow !== savedBow);
    return radiusFt !== savedRadiusFt || isReshaped
      ? setLotLineRadius(draft, index, radiusFt, bow, lengthFt)
      : draft;
  };

  const submitForm = handleSubmit((values) => {
    const { length, radius = savedRadiusFt, easement: easementFt, streetName } = values;
    const steps: [FieldName, (draft: Plan) => EditResult][] = [
      ['radius', (draft) => applyCurve(draft, radius, length)],
      [
        'length',
        (draft) =>
          length !== undefined && radius === null
            ? setLotLineLength(draft, index, length, keepsParallelogram)
            : draft,
      ],
      [
        'easement',
        (draft) => (easementFt === undefined ? draft : setEasement(draft, index, easementFt)),
      ],
      ['streetName', (draft) => setLotLineRole(draft, index, role)],
      [
        'streetName',
        (draft) => (isStreetRole(role) ? setStreetName(draft, index, streetName) : draft),
      ],
    ];
    let draft = plan;
    for (const [fieldName, applyStep] of steps) {
      const result = applyStep(draft);
      if (isRefusal(result)) return setError(fieldName, result);
      draft = result;
    }
    applyEdit(editor, draft);
  });

  const radiusPrefill = lotLine.radiusFt ? formatMeasuredInput(lotLine.radiusFt) : '';
  const isCurved = (radiusText ?? radiusPrefill).trim() !== '';
  // A new radius changes an untouched length, so its field and the drawing show the result.
  const curvedPlan = applyCurve(plan, formSchema.shape.radius.safeParse(radiusText).data);
  const { lotLines } = buildSiteGeometry((isRefusal(curvedPlan) ? plan : curvedPlan).site);
  const paths = lotLines.map((other) => ({
    path: other.path,
    color: other.index === index ? ('primary' as const) : undefined,
  }));
  return (
    <Sheet
      title={`${name} lot line`}
      onClose={() => closeSheet(editor)}
      onSave={submitForm}
      footer={
        <Button
          label="Add a corner in its middle"
          variant="plain"
          onPress={() => addCorner(editor, { index })}
        />
      }
    >
      <Row gap="md" style={styles.lengthRow}>
        <Column isFlexible>
          <PrefilledField
            control={control}
            name="length"
            label={isCurved ? 'Length along the curve' : 'Length'}
            prefill={formatMeasuredInput(lotLines[index].lengthFt)}
          />
        </Column>
        <View style={styles.preview}>
          <OutlineDrawing paths={paths} margin={4} accessibilityLabel={`The ${name} lot line`} />
        </View>
      </Row>
      {isParallelogram(lot) && !isCurved && lengthText !== undefined && (
        <SwitchRow
          title="Change the opposite side too"
          value={keepsParallelogram}
          onChange={setKeepsParallelogram}
        />
      )}
      <ChoiceGroup
        label="What is on the other side?"
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
      />
      {isStreetRole(role) && (
        <FormField
          control={control}
          name="streetName"
          label="Street name"
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      <FieldPair>
        <PrefilledField
          control={control}
          name="easement"
          label="Easement width"
          prefill={formatLengthInput(easement?.widthFt)}
          placeholder="None"
        />
        <PrefilledField
          control={control}
          name="radius"
          label="Curve radius"
          prefill={radiusPrefill}
          placeholder="None"
        />
      </FieldPair>
      {isCurved && (
        <ChoiceGroup label="The curve bows" options={BOW_OPTIONS} value={bow} onChange={setBow} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lengthRow: { alignItems: 'flex-start' },
  preview: { width: 88, height: 74 },
});
