import type { ReactElement } from 'react';

import { saveStyleSizes, type StyleSizes } from '@/lib/jobs/takeoffEdits';
import { listModelHeights } from '@/lib/materials/fenceModel';
import {
  picketGapFieldSchema,
  picketOverlapFieldSchema,
  picketWidthFieldSchema,
  postSpacingFieldSchema,
  railCountFieldSchema,
  validatePicketLayout,
  wasteFieldSchema,
} from '@/lib/materials/fieldSchemas';
import { countRailsPerBay } from '@/lib/materials/rails';
import type { StyleTakeoff } from '@/lib/materials/takeoff';
import { describeStyle, getMaterial, getPicketLayout } from '@/lib/model/catalog';
import { DEFAULT_TAKEOFF_INPUTS, type TakeoffInputs } from '@/lib/model/takeoffInputs';
import { formatSpacing } from '@/lib/text/sizes';

import { type NumberField, NumberFormSheet } from './NumberFormSheet';

type Fields = { [Key in keyof StyleSizes]: NumberField<StyleSizes[Key]> };

function createBoardFields({ style, model }: StyleTakeoff, inputs: TakeoffInputs): Fields {
  const layout = getPicketLayout(style, inputs);
  if (!layout) return {};
  const isOverlapped = style.variantId === 'board_on_board';
  const heightFt = Math.max(...listModelHeights(model));
  const autoRailCount = countRailsPerBay(style, DEFAULT_TAKEOFF_INPUTS, heightFt);
  const railCount = {
    props: { label: 'Rails per section', placeholder: `Auto (${autoRailCount})` },
    initialText: String(layout.railCount ?? ''),
    schema: railCountFieldSchema,
  };
  return {
    ...(style.variantId !== 'horizontal' && { railCount }),
    widthIn: {
      props: { label: 'Board width', suffix: 'in' },
      initialText: String(layout.widthIn),
      schema: picketWidthFieldSchema,
    },
    gapIn: {
      props: { label: isOverlapped ? 'Overlap' : 'Gap between', suffix: 'in' },
      initialText: String(Math.abs(layout.gapIn)),
      schema: isOverlapped ? picketOverlapFieldSchema : picketGapFieldSchema,
    },
  };
}

type Props = { jobId: string; takeoff: StyleTakeoff; inputs: TakeoffInputs; onClose: () => void };

/** The sizes of one style's sections and boards. */
export function SizesSheet({ jobId, takeoff, inputs, onClose }: Props): ReactElement {
  const { style } = takeoff;
  const { isPanel, hasRoutedPosts } = getMaterial(style.materialId);
  const wastePercent = {
    props: { label: 'Spare parts', suffix: '%', hint: 'Boards and fasteners' },
    initialText: String(inputs.wastePercent),
    schema: wasteFieldSchema,
  };
  const fields: Fields = {
    postSpacingFt: {
      props: {
        label: isPanel ? 'Panel width' : 'Post spacing',
        hint: 'Such as 8 ft or 91½ in',
        inputMode: 'text',
      },
      initialText: formatSpacing(style.postSpacingFt),
      schema: postSpacingFieldSchema,
    },
    ...createBoardFields(takeoff, inputs),
    ...(!hasRoutedPosts && { wastePercent }),
  };
  return (
    <NumberFormSheet<StyleSizes>
      title={describeStyle(style)}
      fields={fields}
      validate={({ widthIn = 0, gapIn = 0 }) => {
        const message = validatePicketLayout({ widthIn, gapIn });
        return message ? { key: 'gapIn', message } : null;
      }}
      onSave={(changes) => saveStyleSizes(jobId, style, changes)}
      onClose={onClose}
    />
  );
}
