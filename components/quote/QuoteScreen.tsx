import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OmittedGatesNotice, UnappliedOptionNotice } from '@/components/materials/notices';
import { getJobHref } from '@/components/navigation/routes';
import { YardView } from '@/components/plan/YardView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import { getCompany, SAVED_CONTRACTOR } from '@/lib/jobs/company';
import { deleteQuote } from '@/lib/jobs/quoteEdits';
import { updateQuotePlan } from '@/lib/materials/quote/pricing';
import { getOptionJob, hasPropertyChanged } from '@/lib/materials/quote/snapshot';
import { calculateTotals, lacksPrice } from '@/lib/materials/quote/totals';
import type { Job } from '@/lib/model/job';
import { MAX_OPTION_COUNT, type Quote } from '@/lib/model/quote';
import { usePreference } from '@/lib/storage/preferences';
import { cleanText } from '@/lib/text/cleanText';
import { RADIUS } from '@/lib/theme/tokens';

import { Breakdown } from './Breakdown';
import { OptionTiles } from './OptionTiles';
import { QuoteNotices } from './QuoteNotices';
import { QuoteSettings } from './QuoteSettings';
import { getRowSheet, type OpenSheet, SheetHost } from './sheets/SheetHost';
import { StatusRow } from './StatusRow';
import { type QuoteEditor, useQuoteEditor } from './useQuoteEditor';

/** The sheet that resolves the first thing that blocks a total. */
function findBlockingSheet(quote: Quote): OpenSheet | undefined {
  const totals = quote.options.map((option) => calculateTotals(quote, option));
  const rows = totals.find(({ problem }) => problem !== null)?.rows;
  if (!rows) return undefined;
  const row = rows.find(lacksPrice);
  return row ? getRowSheet(row) : { kind: 'discount' };
}

type EditorProps = { editor: QuoteEditor };

function PropertyChangedScreen({ editor: { job, quote, rates, save } }: EditorProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Quote" />}>
      <EmptyState
        icon={MapPin}
        title="The address or lot has changed"
        message={`Update the quote for this yard. Its ${quote.costs ? 'prices and terms' : 'terms'} stay.`}
      >
        <Button
          label="Update the quote"
          onPress={() => save(updateQuotePlan(job, quote, rates), 'Updated for this yard')}
        />
      </EmptyState>
    </Screen>
  );
}

function QuoteEditorScreen({ editor }: EditorProps): ReactElement {
  const { job, quote, save } = editor;
  const company = getCompany(job, usePreference(SAVED_CONTRACTOR));
  const [sheet, setSheet] = useState<OpenSheet>();
  const [selectedId, setSelectedId] = useState(quote.acceptedOptionId);
  const option = quote.options.find(({ id }) => id === selectedId) ?? quote.options[0];
  const optionJob = getOptionJob(job, quote, option.substitution);

  const openPreview = (): void => {
    save(quote);
    router.navigate(getJobHref(job.id, 'preview', { kind: 'quote' }));
  };
  const removeQuote = (): void => {
    navigateBack();
    changeJobWithUndo(job.id, 'Quote deleted', () => deleteQuote(job.id));
  };
  const renderNextStep = (): ReactElement => {
    const blockingSheet = findBlockingSheet(quote);
    if (blockingSheet) {
      const label = blockingSheet.kind === 'discount' ? 'Change the discount' : 'Enter prices';
      return <Button label={label} icon={Tag} onPress={() => setSheet(blockingSheet)} />;
    }
    if (cleanText(company.name) === '') {
      return (
        <Button
          label="Add your company"
          icon={Building2}
          onPress={() => setSheet({ kind: 'company' })}
        />
      );
    }
    return <Button label="Build PDF" icon={FileText} onPress={openPreview} />;
  };

  return (
    <>
      <Screen
        header={<ScreenHeader title="Quote" />}
        footer={renderNextStep()}
        aside={
          <View style={styles.aside}>
            <YardView job={optionJob} />
          </View>
        }
      >
        <StatusRow quote={quote} onPress={() => setSheet({ kind: 'status' })} />
        <QuoteNotices editor={editor} />
        <UnappliedOptionNotice job={job} />
        <OmittedGatesNotice job={job} />
        <OptionTiles editor={editor} selectedId={option.id} onSelect={setSelectedId} />
        {quote.options.length < MAX_OPTION_COUNT && (
          <Button
            label="Add an option"
            icon={Plus}
            variant="secondary"
            isCompact
            onPress={() => setSheet({ kind: 'option' })}
          />
        )}
        <Breakdown editor={editor} option={option} onOpenSheet={setSheet} />
        <QuoteSettings editor={editor} company={company} onOpenSheet={setSheet} />
        {job.documents.quote && (
          <Button label="Delete quote" variant="destructive" onPress={removeQuote} />
        )}
      </Screen>
      {sheet && (
        <SheetHost
          sheet={sheet}
          editor={editor}
          onSelectOption={setSelectedId}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

/** `job` has new fence. */
export function QuoteScreen({ job }: { job: Job }): ReactElement {
  const editor = useQuoteEditor(job);
  if (hasPropertyChanged(job, editor.quote)) return <PropertyChangedScreen editor={editor} />;
  return <QuoteEditorScreen editor={editor} />;
}

const styles = StyleSheet.create({
  aside: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card },
});
