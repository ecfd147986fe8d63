import { type ReactElement, useState } from 'react';

import { StyleFormSheet } from '@/components/plot/styles/StyleFormSheet';
import { List } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { findSameOptionIndex, saveOption } from '@/lib/materials/quote/pricing';
import { getOptionJob, getReplacedStyle, getStyleHeight } from '@/lib/materials/quote/snapshot';
import { getOptionName } from '@/lib/materials/quote/totals';
import { describeStyle } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan } from '@/lib/model/job';
import type { Quote } from '@/lib/model/quote';
import { listNewStyles } from '@/lib/plan/segments';
import { changeMaterial } from '@/lib/plan/styleEdits';
import { formatFeet } from '@/lib/text/format';
import { createId } from '@/lib/utils/createId';

import type { QuoteSheetProps } from '../useQuoteEditor';

const SUGGESTED_MATERIAL_IDS = ['vinyl', 'wood_privacy', 'aluminum', 'chain_link'] as const;

/** `style` in the first usual material that the quote does not offer yet. */
function suggestStyle({ options }: Quote, style: FenceStyle): FenceStyle {
  const usedIds = options.map(({ substitution }) => (substitution?.style ?? style).materialId);
  const materialId = SUGGESTED_MATERIAL_IDS.find((id) => !usedIds.includes(id));
  return changeMaterial(style, materialId ?? style.materialId);
}

type Props = QuoteSheetProps & { optionId?: string; onSaved: (optionId: string) => void };

/** An option is the drawn fence with one of its styles replaced. */
export function OptionSheet({ editor, optionId, onSaved, onClose }: Props): ReactElement {
  const { job, quote, rates, save } = editor;
  const plan = getPlan(getOptionJob(job, quote, null));
  const styles = listNewStyles(plan);
  const index = quote.options.findIndex(({ id }) => id === optionId);
  const oldSubstitution = quote.options[index]?.substitution;
  const [styleId, setStyleId] = useState(oldSubstitution?.style.id);

  if (styleId === undefined && styles.length > 1) {
    return (
      <Sheet title="Which fence changes?" onClose={onClose}>
        <List>
          {styles.map((style) => (
            <ListRow
              key={style.id}
              title={describeStyle(style)}
              detail={`${formatFeet(getStyleHeight(plan, style.id))} high`}
              onPress={() => setStyleId(style.id)}
            />
          ))}
        </List>
      </Sheet>
    );
  }

  const replacedStyle = getReplacedStyle(plan, styleId);
  const drawnHeightFt = getStyleHeight(plan, replacedStyle.id);
  const saveStyle = (
    style: FenceStyle,
    heightFt: number,
    showError: (message: string) => void,
  ): void => {
    const substitution = { style, heightFt: heightFt === drawnHeightFt ? null : heightFt };
    const sameIndex = findSameOptionIndex(job, quote, substitution);
    if (sameIndex >= 0 && sameIndex !== index)
      return showError(`That is the same as ${getOptionName(sameIndex)}.`);
    const id = optionId ?? createId();
    save(saveOption(job, quote, { id, substitution }, rates));
    onSaved(id);
    onClose();
  };
  return (
    <StyleFormSheet
      title={getOptionName(index < 0 ? quote.options.length : index)}
      style={oldSubstitution?.style ?? suggestStyle(quote, replacedStyle)}
      heightFt={oldSubstitution?.heightFt ?? drawnHeightFt}
      onSave={saveStyle}
      onClose={onClose}
    />
  );
}
