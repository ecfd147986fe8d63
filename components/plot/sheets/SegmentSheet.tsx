import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import {
  formatLengthInput,
  formatMeasuredInput,
  LengthField,
  lengthSchema,
} from '@/components/ui/LengthField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan } from '@/lib/model/job';
import { CONSTRUCTION_STATUSES, type ConstructionStatus, findStyle } from '@/lib/model/plan';
import { getSegmentBearing } from '@/lib/plan/directions';
import { isRefusal } from '@/lib/plan/editResult';
import { describeChangedLengths } from '@/lib/plan/fixedLengths';
import { validateElevationChange, validateHeight, validateSegmentLength } from '@/lib/plan/limits';
import { listReplacedFence } from '@/lib/plan/replacedFence';
import { deleteSegment } from '@/lib/plan/segmentEdits';
import { findSegment, type PlanSegment } from '@/lib/plan/segments';
import { parseLength } from '@/lib/text/parseLength';

import { applyDeletion, applyEdit } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { dismissDrawingHint } from '../preferences';
import { STATUS_NAMES } from '../styles/brushes';
import { NewStyleSheet } from '../styles/NewStyleSheet';
import { listStyleOptions } from '../styles/StyleChoices';
import { addValidation, HEIGHT_PRESETS_FT } from '../styles/StyleFormSheet';
import { DirectionChoice } from './DirectionChoice';
import { ReplacedFenceChoice, SlopeChoices } from './segmentChoices';
import { applySegmentDraft, type SegmentDraft } from './segmentForm';

const formSchema = z.object({
  lengthFt: addValidation(lengthSchema, validateSegmentLength),
  heightFt: addValidation(lengthSchema, validateHeight),
  dropFt: addValidation(
    z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(lengthSchema),
    validateElevationChange,
  ),
});

const STATUS_OPTIONS = CONSTRUCTION_STATUSES.map((value) => ({
  label: STATUS_NAMES[value],
  value,
}));
const OLD_FENCE_TITLES: Partial<Record<ConstructionStatus, string>> = {
  existing: 'Existing fence',
  neighbor: 'Neighbor’s fence',
  to_remove: 'Fence to remove',
};

type Props = EditorProps & { segment: PlanSegment; isFromList?: boolean };

export function getSegmentTitle(segment: PlanSegment): string {
  return OLD_FENCE_TITLES[segment.constructionStatus] ?? `Segment ${segment.label}`;
}

export function SegmentSheet({ editor, segment, isFromList }: Props): ReactElement {
  const plan = getPlan(editor.job);
  const [choices, setChoices] = useState<SegmentDraft>({});
  const [slopeSign, setSlopeSign] = useState(Math.sign(segment.elevationChangeFt) || -1);
  const [isAddingStyle, setIsAddingStyle] = useState(false);
  // Typing the length that the field already shows fixes it too.
  const [isLengthTyped, setIsLengthTyped] = useState(false);
  const defaultValues = {
    lengthFt: formatMeasuredInput(segment.lengthFt),
    heightFt: formatLengthInput(segment.heightFt),
    dropFt: formatLengthInput(Math.abs(segment.elevationChangeFt) || undefined),
  };
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const texts = useWatch({ control });
  const [shownWarning, setShownWarning] = useState<{ message: string; lengthText?: string }>();
  const warning = shownWarning?.lengthText === texts.lengthFt ? shownWarning?.message : undefined;

  // The default texts are rounded, so an unedited one stands for the exact value.
  const readLength = (name: keyof typeof defaultValues, savedFt: number): number =>
    texts[name] === defaultValues[name] ? savedFt : (parseLength(texts[name] ?? '') ?? 0);
  const draft: SegmentDraft = {
    ...choices,
    ...(texts.heightFt !== defaultValues.heightFt && {
      heightFt: readLength('heightFt', segment.heightFt),
    }),
    elevationChangeFt: slopeSign * readLength('dropFt', Math.abs(segment.elevationChangeFt)) + 0,
  };
  const preview = applySegmentDraft(plan, segment.id, { ...draft, bearingDeg: undefined });
  const draftSegment = (!isRefusal(preview) && findSegment(preview, segment.id)) || segment;
  const choose = (changes: SegmentDraft): void => setChoices({ ...choices, ...changes });
  const leaveSheet = (): void =>
    editor.store.setState({
      selection: null,
      sheet: isFromList ? { kind: 'segments', segmentId: segment.id } : null,
    });

  const submitForm = handleSubmit(({ lengthFt }) => {
    const isTyped = isLengthTyped || texts.lengthFt !== defaultValues.lengthFt;
    const result = applySegmentDraft(plan, segment.id, {
      ...draft,
      lengthFt: isTyped ? lengthFt : undefined,
    });
    const message = isRefusal(result) ? null : describeChangedLengths(plan, result);
    if (message && message !== warning)
      return setShownWarning({ message, lengthText: texts.lengthFt });
    if (!applyEdit(editor, result, (refusal) => setError('lengthFt', { message: refusal }))) return;
    dismissDrawingHint();
    leaveSheet();
  });

  if (isAddingStyle) {
    const chooseStyle = (style: FenceStyle, heightFt: number): void => {
      choose({ styleId: style.id, addedStyle: findStyle(plan, style.id) ? undefined : style });
      setValue('heightFt', formatLengthInput(heightFt));
      setIsAddingStyle(false);
    };
    return (
      <NewStyleSheet
        plan={plan}
        heightFt={draftSegment.heightFt}
        onSave={chooseStyle}
        onClose={() => setIsAddingStyle(false)}
      />
    );
  }

  const styles = choices.addedStyle ? [...plan.styles, choices.addedStyle] : plan.styles;
  const status = choices.constructionStatus ?? segment.constructionStatus;
  const savedReplacedId =
    listReplacedFence(plan, segment).find(({ id }) => id !== segment.id)?.style.materialId ?? null;
  return (
    <Sheet
      title={getSegmentTitle(segment)}
      onClose={leaveSheet}
      onSave={submitForm}
      saveLabel={warning ? 'Save anyway' : 'Save'}
      footer={
        isFromList && (
          <Button
            label="Delete segment"
            variant="destructive"
            onPress={() =>
              applyDeletion(editor, deleteSegment(plan, segment.id), 'Segment deleted')
            }
          />
        )
      }
    >
      <LengthField
        control={control}
        name="lengthFt"
        label="Length"
        hint={
          segment.isLengthFixed && warning === undefined
            ? 'You typed this, so it stays when other sides change.'
            : 'Type what your tape says: 58, 58.5 or 58’ 6”.'
        }
        autoFocus={!isFromList && !choices.styleId && editor.store.getState().tool !== 'style'}
        onChange={() => setIsLengthTyped(true)}
        onSubmitEditing={() => submitForm()}
      />
      {warning !== undefined && (
        <Notice tone="check" title="These lengths don’t all fit" message={warning} isAnnounced />
      )}
      {isFromList && (
        <DirectionChoice
          value={choices.bearingDeg ?? getSegmentBearing(segment)}
          onChange={(bearingDeg) => choose({ bearingDeg })}
        />
      )}
      <LengthField
        control={control}
        name="heightFt"
        label="Height"
        presetsFt={HEIGHT_PRESETS_FT}
        onSubmitEditing={() => submitForm()}
      />
      <ChoiceGroup<string | null>
        label="Style"
        options={[...listStyleOptions(styles), { label: 'Another style…', value: null }]}
        value={choices.styleId ?? segment.style.id}
        onChange={(styleId) => (styleId ? choose({ styleId }) : setIsAddingStyle(true))}
      />
      <ChoiceGroup
        label="This side is"
        options={STATUS_OPTIONS}
        value={status}
        onChange={(constructionStatus) => choose({ constructionStatus })}
      />
      {status === 'new' && (
        <>
          <LengthField
            control={control}
            name="dropFt"
            label="Drop from end to end"
            placeholder="Level"
            onSubmitEditing={() => submitForm()}
          />
          {draftSegment.elevationChangeFt !== 0 && (
            <SlopeChoices
              lot={plan.site.lot}
              segment={draftSegment}
              onChangeSign={setSlopeSign}
              onChangeMethod={(slopeMethod) => choose({ slopeMethod })}
            />
          )}
          <ReplacedFenceChoice
            value={
              choices.replacedMaterialId === undefined
                ? savedReplacedId
                : choices.replacedMaterialId
            }
            onChange={(replacedMaterialId) => choose({ replacedMaterialId })}
          />
        </>
      )}
    </Sheet>
  );
}
