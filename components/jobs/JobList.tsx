import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { numberOptions } from '@/lib/jobs/listing';
import { useJobStore, useSortedJobs } from '@/lib/jobs/store';
import type { Job } from '@/lib/model/job';
import { matchesSearch } from '@/lib/text/search';
import { SPACING, TWO_PANE_MIN_WIDTH } from '@/lib/theme/tokens';

import { type JobAction, JobActions } from './JobActions';
import { JobCard } from './JobCard';
import { SwipeToDelete } from './SwipeToDelete';
import { UnreadableJobNotice } from './UnreadableJobNotice';
import { useToday } from './useToday';

const MIN_SEARCHABLE_COUNT = 7;
/** In text-scaled points. */
const MIN_COLUMN_WIDTH = TWO_PANE_MIN_WIDTH / 2;

type CellProps = {
  job: Job;
  optionNumber?: number;
  today: number;
  columnCount: number;
  onAction: (action: JobAction) => void;
};

const JobCell = memo(function JobCell({
  job,
  optionNumber,
  today,
  columnCount,
  onAction,
}: CellProps) {
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <SwipeToDelete onDelete={() => onAction({ jobId: job.id, kind: 'delete' })}>
        <JobCard
          job={job}
          optionNumber={optionNumber}
          today={today}
          onOpenMenu={() => onAction({ jobId: job.id, kind: 'menu' })}
        />
      </SwipeToDelete>
    </View>
  );
});

export function JobList(): ReactElement {
  const jobs = useSortedJobs();
  const unreadableJobs = useJobStore((state) => state.unreadableJobs);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / Math.max(fontScale, 1) / MIN_COLUMN_WIDTH));
  const [query, setQuery] = useState('');
  const [action, setAction] = useState<JobAction | null>(null);

  const today = useToday();
  const optionNumbers = numberOptions(jobs);

  const hasQuery = query !== '';
  const matches = hasQuery
    ? jobs.filter((job) =>
        matchesSearch(query, [
          job.name,
          job.property.addressText,
          job.people.owner.name,
          job.people.tenant.name,
        ]),
      )
    : jobs;

  const notices = unreadableJobs.map((job) => (
    <View key={job.id} style={styles.cell}>
      <UnreadableJobNotice
        job={job}
        onDelete={() => setAction({ jobId: job.id, kind: 'delete' })}
      />
    </View>
  ));
  const noMatches = (
    <EmptyState icon={SearchX} title="No jobs match" message="Try a name, address or client.">
      <Button label="Show all jobs" variant="secondary" onPress={() => setQuery('')} />
    </EmptyState>
  );
  return (
    <>
      {(hasQuery || jobs.length >= MIN_SEARCHABLE_COUNT) && (
        <View style={styles.search}>
          <SearchField label="Search jobs" value={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        // FlatList cannot change numColumns without remounting.
        key={columnCount}
        numColumns={columnCount}
        data={matches}
        renderItem={({ item }) => (
          <JobCell
            job={item}
            optionNumber={optionNumbers.get(item.id)}
            today={today}
            columnCount={columnCount}
            onAction={setAction}
          />
        )}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={hasQuery ? null : <View>{notices}</View>}
        ListEmptyComponent={hasQuery ? noMatches : null}
        contentContainerStyle={styles.list}
      />
      {action && <JobActions action={action} onChange={setAction} />}
    </>
  );
}

const CELL_PADDING = SPACING.md / 2;

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: CELL_PADDING },
  list: { flexGrow: 1, paddingHorizontal: SPACING.lg - CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
