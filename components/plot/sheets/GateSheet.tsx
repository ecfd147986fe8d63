import { closeSheet } from '@/components/plan/editor';
import { zodResolver } from '@hookform/resolvers/zod';
import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Field } from '@/components/ui/Field';
import {
  formatLengthInput,
  formatMeasuredInput,
  LENGTH_INPUT_PROPS,
  LengthField,
  lengthSchema,
} from '@/components/ui/LengthField';
import { Notice } from '@/components/ui/Notice';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getPlan } from '@/lib/model/job';
import type { Gate } from '@/lib/model/plan';
import {
  deleteGate,
  findGateSegment,
  getGateStyle,
  proposeGate,
  resizeGate,
  saveGate,
  validateGate,
} from '@/lib/plan/gates';
import type { PlanSegment } from '@/lib/plan/segments';
import { getOppositeSide, getYardSide } from '@/lib/plan/yardSide';
import { getEndName } from '@/lib/site/sideNames';
import { explainLengthError, parseLength } from '@/lib/text/parseLength';

import { applyDeletion, applyEdit } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { listStyleOptions } from '../styles/StyleChoices';
import { GatePreview } from './GatePreview';

const WIDTH_PRESETS_FT = [3, 3.5, 4, 5, 6, 8, 10, 12, 16];
const formSchema = z.object({ widthFt: lengthSchema });

const KIND_OPTIONS = [
  { label: 'Single', value: 'single' },
  { label: 'Double', value: 'double' },
] as const;

type Props = EditorProps & { gate: Gate };
type FormProps = Props & { segment: PlanSegment; sheetProps: SheetProps };

function GateFormSheet({ editor, gate, segment, sheetProps }: FormProps): ReactElement {
  const plan = getPlan(editor.job);
  const [choices, setChoices] = useState<Partial<Gate>>({});
  // Without a typed distance, a change of width keeps the gate's center.
  const [typedDistance, setTypedDistance] = useState<{ text: string; error?: string }>();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { widthFt: formatLengthInput(gate.widthFt) },
  });
  const widthFt = parseLength(useWatch({ control, name: 'widthFt' })) ?? gate.widthFt;
  // Until the user chooses, a changed width selects the usual kind for that width.
  const { kind } =
    widthFt === gate.widthFt ? gate : proposeGate(plan, segment, gate.lastCenter, widthFt);
  const resizedGate = resizeGate(plan, gate, widthFt);
  const { start, end, lengthFt } = segment;
  const isNearStart = gate.offsetFt + gate.widthFt / 2 <= lengthFt / 2;
  const endName = getEndName(plan.site.lot, isNearStart ? { start: end, end: start } : segment);
  /** Converts an offset from the segment's start to a distance from the nearer end, and back. */
  const convertOffset = (valueFt: number): number =>
    isNearStart ? valueFt : lengthFt - widthFt - valueFt;
  const distanceFt = typedDistance ? parseLength(typedDistance.text) : null;
  const offsetFt = distanceFt === null ? resizedGate.offsetFt : convertOffset(distanceFt);
  const draft = { ...resizedGate, kind, offsetFt, ...choices };
  const yardSide = getYardSide(plan, segment);
  const showError = (message: string): void =>
    typedDistance && validateGate(plan, resizedGate) === null
      ? setTypedDistance({ ...typedDistance, error: message })
      : setError('widthFt', { message });
  const submitForm = handleSubmit(() => {
    if (typedDistance && distanceFt === null)
      return setTypedDistance({ ...typedDistance, error: explainLengthError(typedDistance.text) });
    if (!applyEdit(editor, saveGate(plan, draft), showError)) return;
    editor.store.setState({ tool: 'post', sheet: null });
  });

  return (
    <Sheet {...sheetProps} onSave={submitForm}>
      {sheetProps.children}
      <GatePreview
        job={editor.job}
        gate={validateGate(plan, draft) === null ? draft : { ...gate, kind, ...choices }}
        onChangeHinge={(hingeEdge) => setChoices({ ...choices, hingeEdge })}
      />
      <LengthField
        control={control}
        name="widthFt"
        label="Width"
        presetsFt={WIDTH_PRESETS_FT}
        onSubmitEditing={() => submitForm()}
      />
      <Field
        {...LENGTH_INPUT_PROPS}
        label={`Distance from the ${endName.toLowerCase()} end`}
        value={typedDistance?.text ?? formatMeasuredInput(Math.max(0, convertOffset(offsetFt)))}
        error={typedDistance?.error}
        returnKeyType="done"
        onChangeText={(text) => setTypedDistance({ text })}
        onSubmitEditing={() => submitForm()}
      />
      <Row gap="lg" isWrapping>
        <Column style={styles.growing}>
          <ChoiceGroup
            label="Type"
            options={KIND_OPTIONS}
            value={draft.kind}
            onChange={(value) => setChoices({ ...choices, kind: value })}
          />
        </Column>
        <Column style={styles.growing}>
          <ChoiceGroup<Gate['swingSide']>
            label="Swings"
            options={[
              { label: 'Inward', value: yardSide },
              { label: 'Outward', value: getOppositeSide(yardSide) },
            ]}
            value={draft.swingSide}
            onChange={(swingSide) => setChoices({ ...choices, swingSide })}
          />
        </Column>
      </Row>
      {plan.styles.length > 1 && (
        <ChoiceGroup
          label="Style"
          options={listStyleOptions(plan.styles)}
          value={getGateStyle(plan, draft, segment).id}
          onChange={(styleId) =>
            setChoices({ ...choices, styleId: styleId === segment.style.id ? null : styleId })
          }
        />
      )}
      <Column>
        <SwitchRow
          title="Closes and latches itself"
          value={draft.isSelfClosing && draft.isSelfLatching}
          onChange={(isOn) => setChoices({ ...choices, isSelfClosing: isOn, isSelfLatching: isOn })}
        />
        {!segment.isNew && segment.constructionStatus !== 'to_remove' && (
          <SwitchRow
            title="Already there"
            detail="It is drawn, but not ordered."
            value={draft.isExisting}
            onChange={(isExisting) => setChoices({ ...choices, isExisting })}
          />
        )}
      </Column>
    </Sheet>
  );
}

export function GateSheet({ editor, gate }: Props): ReactElement {
  const plan = getPlan(editor.job);
  const segment = findGateSegment(plan, gate);
  const isNew = !plan.gates.some(({ id }) => id === gate.id);
  const problem = validateGate(plan, gate);
  const startMove = (): void =>
    editor.store.setState({ tool: 'gate', selection: { kind: 'gate', id: gate.id }, sheet: null });
  const sheetProps: SheetProps = {
    title: isNew ? 'New gate' : 'Edit gate',
    saveLabel: isNew ? 'Add gate' : 'Save gate',
    onClose: () => closeSheet(editor),
    children: problem !== null && (
      <Notice tone="fail" title="No room for this gate" message={problem} />
    ),
    footer: !isNew && (
      <Row gap="sm" isWrapping>
        <Button
          label="Move gate"
          icon={Move}
          variant="secondary"
          onPress={startMove}
          style={styles.growing}
        />
        <Button
          label="Delete gate"
          icon={Trash}
          variant="destructive"
          onPress={() => applyDeletion(editor, deleteGate(plan, gate.id), 'Gate deleted')}
          style={styles.growing}
        />
      </Row>
    ),
  };
  if (!segment) return <Sheet {...sheetProps} />;
  return <GateFormSheet editor={editor} gate={gate} segment={segment} sheetProps={sheetProps} />;
}

const styles = StyleSheet.create({ growing: { flexGrow: 1, maxWidth: '100%' } });
