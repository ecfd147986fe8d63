import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { formatLengthInput, LengthField, lengthSchema } from '@/components/ui/LengthField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { validateGroundGap, validateHeight, validatePostSpacing } from '@/lib/plan/limits';
import { getRaisedHeight } from '@/lib/plan/segments';
import { formatLength } from '@/lib/text/format';
import { parseInches, parseLength, parseSpacing } from '@/lib/text/parseLength';
import { formatSpacing } from '@/lib/text/sizes';

import { hasUsualSpacing, SpacingChoice, StyleChoices } from './StyleChoices';

export const HEIGHT_PRESETS_FT = [3, 4, 5, 6, 8];

/** Adds the message of `validate` to a field that parses to a number. */
export function addValidation(
  schema: z.ZodType<number, string>,
  validate: (value: number) => string | null,
): z.ZodType<number, string> {
  return schema.superRefine((value, context) => {
    const message = validate(value);
    if (message) context.addIssue(message);
  });
}

const formSchema = z.object({
  heightFt: addValidation(lengthSchema, validateHeight),
  // Unreadable text becomes NaN, which is out of range, so the message gives the range and units.
  postSpacingFt: addValidation(
    z.string().transform((text) => parseSpacing(text) ?? NaN),
    validatePostSpacing,
  ),
  groundGapIn: addValidation(
    z.string().transform((text) => (text.trim() === '' ? 0 : (parseInches(text) ?? NaN))),
    (gapIn) => validateGroundGap(gapIn / INCHES_PER_FOOT),
  ),
});

type Props = {
  title: string;
  style: FenceStyle;
  heightFt: number;
  heightHint?: string;
  onSave: (style: FenceStyle, heightFt: number, showError: (message: string) => void) => void;
  onClose: () => void;
  footer?: ReactNode;
  /** More fields, after the style's. */
  children?: ReactNode;
};

/** A form for one style and a height. */
export function StyleFormSheet({
  style: initialStyle,
  heightFt: initialHeightFt,
  heightHint,
  onSave,
  children,
  ...sheetProps
}: Props): ReactElement {
  const [style, setStyle] = useState(initialStyle);
  const [isSpacingTyped, setIsSpacingTyped] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const initialHeightText = formatLengthInput(initialHeightFt);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      heightFt: initialHeightText,
      postSpacingFt: formatSpacing(style.postSpacingFt),
      groundGapIn: style.groundGapIn ? String(style.groundGapIn) : '',
    },
  });
  const [heightText, spacingText, gapText] = useWatch({
    control,
    name: ['heightFt', 'postSpacingFt', 'groundGapIn'],
  });
  // The initial texts are rounded, so an unedited one stands for the exact value.
  const heightFt = heightText === initialHeightText ? initialHeightFt : parseLength(heightText);
  const typedSpacingFt =
    spacingText === formatSpacing(style.postSpacingFt) ? null : parseSpacing(spacingText);
  const draft = {
    ...style,
    postSpacingFt:
      typedSpacingFt && !validatePostSpacing(typedSpacingFt) ? typedSpacingFt : style.postSpacingFt,
    groundGapIn: parseInches(gapText) ?? 0,
  };
  const changeStyle = (nextStyle: FenceStyle): void => {
    setStyle(nextStyle);
    setValue('postSpacingFt', formatSpacing(nextStyle.postSpacingFt));
    if (nextStyle.materialId !== style.materialId) setIsSpacingTyped(false);
  };
  const raisedFt = getRaisedHeight(draft);
  const submitForm = handleSubmit(() =>
    onSave(draft, heightFt ?? initialHeightFt, setErrorMessage),
  );
  return (
    <Sheet {...sheetProps} onSave={submitForm}>
      <LengthField
        control={control}
        name="heightFt"
        label="Height"
        hint={heightHint}
        presetsFt={HEIGHT_PRESETS_FT}
      />
      <StyleChoices style={draft} onChange={changeStyle} />
      {isSpacingTyped || !hasUsualSpacing(style) ? (
        <LengthField
          control={control}
          name="postSpacingFt"
          label="Post spacing"
          hint="Center to center, such as 72¾ in or 7 ft."
          suffix={undefined}
          autoFocus={isSpacingTyped}
        />
      ) : (
        <SpacingChoice
          style={draft}
          onChange={changeStyle}
          onTypeSpacing={() => setIsSpacingTyped(true)}
        />
      )}
      <LengthField
        control={control}
        name="groundGapIn"
        label="Gap under the fence"
        placeholder="None"
        suffix="in"
        hint={
          raisedFt > 0 && heightFt
            ? `The top is then ${formatLength(heightFt + raisedFt)} above the ground.`
            : undefined
        }
      />
      {children}
      {errorMessage !== undefined && <Notice tone="fail" title={errorMessage} isAnnounced />}
    </Sheet>
  );
}
