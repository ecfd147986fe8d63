import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { List } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { setStatus, STATUS_LABELS } from '@/lib/materials/quote/status';
import { getOptionName } from '@/lib/materials/quote/totals';
import type { Quote, QuoteStatus } from '@/lib/model/quote';

import type { QuoteSheetProps } from '../useQuoteEditor';

type Choice = { status: QuoteStatus; title: string; detail?: string; optionId?: string };

function listChoices({ options, status }: Quote): Choice[] {
  return [
    {
      status: 'draft',
      title: STATUS_LABELS.draft,
      detail: status === 'draft' ? undefined : 'Gets a new date when you send it again',
    },
    { status: 'sent', title: STATUS_LABELS.sent },
    ...options.map(({ id, title }, index): Choice => ({
      status: 'accepted',
      title: STATUS_LABELS.accepted + (options.length > 1 ? `: ${getOptionName(index)}` : ''),
      detail: title,
      optionId: id,
    })),
    { status: 'declined', title: STATUS_LABELS.declined },
  ];
}

export function StatusSheet({ editor: { quote, save }, onClose }: QuoteSheetProps): ReactElement {
  const choices = listChoices(quote);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    choices.findIndex(
      ({ status, optionId = null }) =>
        status === quote.status && optionId === quote.acceptedOptionId,
    ),
  );
  const saveStatus = (): void => {
    const { status, optionId } = choices[selectedIndex];
    save(setStatus(quote, status, new Date(), optionId));
    onClose();
  };
  return (
    <Sheet title="Status" onSave={saveStatus} onClose={onClose}>
      <List>
        {choices.map(({ title, detail }, index) => (
          <ListRow
            key={title}
            title={title}
            detail={detail}
            icon={index === selectedIndex ? CircleCheck : Circle}
            isSelected={index === selectedIndex}
            trailing={null}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </List>
    </Sheet>
  );
}
