import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/navigateBack';
import { Text } from '@/components/ui/Text';
import { describeEntryProblem } from '@/lib/formFill/fill/entryProblems';
import { getContentLabel } from '@/lib/permit/values';
import { formatCount } from '@/lib/text/format';

import { SelectionBar } from './SelectionBar';
import type { FormEditor } from './useFormEditor';

/** A problem to fix, else the suggestions for an untouched page, else a hint. */
function NextStep({ editor }: { editor: FormEditor }): ReactElement {
  const { job, font, entries, slots } = editor;
  const faultyEntry = entries.find((entry) => describeEntryProblem(entry, job, font));
  if (faultyEntry) {
    return (
      <Button
        label={`${getContentLabel(faultyEntry.content)} won’t print well. See why`}
        variant="destructive"
        isCompact
        onPress={() => editor.selectEntry(faultyEntry)}
      />
    );
  }
  const suggestionCount = slots.filter((slot) => slot.suggestedValueKey).length;
  if (entries.length === 0 && suggestionCount > 0) {
    return (
      <Button
        label={`Fill in ${formatCount(suggestionCount, 'blank')} for me`}
        variant="secondary"
        icon={WandSparkles}
        isCompact
        onPress={editor.applySuggestions}
      />
    );
  }
  return (
    <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.4}>
      Tap any blank to fill it in. Sign after printing.
    </Text>
  );
}

export function EditorFooter({ editor }: { editor: FormEditor }): ReactElement {
  if (editor.selectedEntry) return <SelectionBar editor={editor} entry={editor.selectedEntry} />;
  return (
    <>
      <NextStep editor={editor} />
      <Button label="Done" onPress={navigateBack} />
    </>
  );
}
