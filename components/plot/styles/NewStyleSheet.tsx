import { type ReactElement, useState } from 'react';

import { MATERIALS } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Plan } from '@/lib/model/plan';
import { isRefusal } from '@/lib/plan/editResult';
import { createStyle, isSameStyle, saveStyle } from '@/lib/plan/styleEdits';

import { StyleFormSheet } from './StyleFormSheet';

function proposeStyle({ styles }: Plan): FenceStyle {
  const unusedMaterial = MATERIALS.find(({ id }) =>
    styles.every(({ materialId }) => materialId !== id),
  );
  return createStyle((unusedMaterial ?? MATERIALS[0]).id);
}

type Props = {
  plan: Plan;
  heightFt: number;
  /** Receives a style that `saveStyle` accepts for `plan`. */
  onSave: (style: FenceStyle, heightFt: number) => void;
  onClose: () => void;
};

export function NewStyleSheet({ plan, onSave, ...sheetProps }: Props): ReactElement {
  const [initialStyle] = useState(() => proposeStyle(plan));
  return (
    <StyleFormSheet
      {...sheetProps}
      title="New style"
      style={initialStyle}
      onSave={(draft, heightFt, showError) => {
        // A second height of a style that the plan has needs no second style.
        const style = plan.styles.find((other) => isSameStyle(other, draft)) ?? draft;
        const result = saveStyle(plan, style);
        if (isRefusal(result)) showError(result.message);
        else onSave(style, heightFt);
      }}
    />
  );
}
