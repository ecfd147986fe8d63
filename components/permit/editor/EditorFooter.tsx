import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/navigateBack';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  applySuggestions,
  listSuggestedEntries,
  resetToJobAnswers,
} from '@/lib/formFill/entryEdits';
import { describeEntryProblem } from '@/lib/formFill/fill/entryProblems';
import { resolveContent } from '@/lib/permit/values';
import { formatCount } from '@/lib/text/format';

import { getBlankTitle } from './BlankList';
import { MAX_FONT_SCALE, SelectionBar } from './SelectionBar';
import type { FormEditor } from './useFormEditor';

type Props = { editor: FormEditor };

function FileAnswersPrompt({ editor: { form, pages, changeForm } }: Props): ReactElement {
  return (
    <>
      <Column accessible aria-live="polite">
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          This file already has answers
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Replacing them also removes signatures and notes.
        </Text>
      </Column>
      <Row gap="sm" isWrapping>
        <Button
          label="Keep them"
          variant="secondary"
          maxFontScale={MAX_FONT_SCALE}
          style={styles.action}
          onPress={() => changeForm({ ...form, fileAnswers: 'kept' })}
        />
        <Button
          label="Use this job’s"
          maxFontScale={MAX_FONT_SCALE}
          style={styles.action}
          onPress={() => changeForm(resetToJobAnswers(form, pages), 'Replaced the file’s answers')}
        />
      </Row>
    </>
  );
}

export function EditorFooter({ editor }: Props): ReactElement {
  const { job, font, form, pages, blanks, selectedBlank, nextBlank } = editor;
  if (form.fileAnswers === 'undecided') return <FileAnswersPrompt editor={editor} />;
  if (selectedBlank) return <SelectionBar editor={editor} blank={selectedBlank} />;
  const faultyBlank = blanks.find(({ entry }) => entry && describeEntryProblem(entry, job, font));
  const suggestionCount = listSuggestedEntries(form, pages).filter(
    ({ content }) => resolveContent(content, job) !== false,
  ).length;
  return (
    <>
      {faultyBlank && (
        <Button
          label={`“${getBlankTitle(faultyBlank)}” won’t print well`}
          variant="destructive"
          isCompact
          maxFontScale={MAX_FONT_SCALE}
          onPress={() => editor.selectBlank(faultyBlank)}
        />
      )}
      {suggestionCount > 0 && (
        <Button
          label={`Fill in ${formatCount(suggestionCount, 'blank')} for me`}
          icon={WandSparkles}
          maxFontScale={MAX_FONT_SCALE}
          onPress={() => editor.changeForm(applySuggestions(form, pages))}
        />
      )}
      {!nextBlank && (
        <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Tap where a value should go.
        </Text>
      )}
      <Row gap="sm" isWrapping>
        {nextBlank && (
          <Button
            label="Next blank"
            variant="secondary"
            maxFontScale={MAX_FONT_SCALE}
            style={styles.action}
            onPress={() => editor.selectBlank(nextBlank)}
          />
        )}
        <Button
          label="Done"
          variant={suggestionCount > 0 ? 'secondary' : 'primary'}
          maxFontScale={MAX_FONT_SCALE}
          style={styles.action}
          onPress={navigateBack}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
