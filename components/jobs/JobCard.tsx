import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { PlanThumbnail } from '@/components/plan/PlanThumbnail';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeCoverage, getJobSubtitle } from '@/lib/jobs/listing';
import { getDisplayedStatus, STATUS_LABELS } from '@/lib/materials/quote/status';
import { describeQuotedTotal } from '@/lib/materials/quote/totals';
import { getJobTitle, getPlan, type Job } from '@/lib/model/job';
import { computeTotals } from '@/lib/plan/layout';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { formatShortDate } from '@/lib/text/dates';
import { formatCount, formatLength, formatNumber } from '@/lib/text/format';
import { createStylesHook } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

import { QuoteStatusChip } from './QuoteStatusChip';

/** Below this width, in text-scaled points, the length and chips move below a smaller thumbnail. */
const MIN_REGULAR_WIDTH = 350;
const MAX_INLINE_DATE_FONT_SCALE = 1.3;

type Props = {
  job: Job;
  /** Tells apart the jobs with one title and address. */
  optionNumber?: number;
  /** The timestamp at which the current day began. */
  today: number;
  onOpenMenu: () => void;
};

export function JobCard({ job, optionNumber, today, onOpenMenu }: Props): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const title = getJobTitle(job);
  const subtitle = [optionNumber && `Option ${optionNumber}`, getJobSubtitle(job)]
    .filter(Boolean)
    .join(' · ');
  const date = formatShortDate(new Date(job.updatedAt), new Date(today));
  const { lengthFt } = computeTotals(getPlan(job));
  const coverageLabel = describeCoverage(job);
  const failCount = evaluateRules(job).filter(({ verdict }) => verdict === 'fail').length;
  const failLabel = failCount > 0 ? formatCount(failCount, 'fail') : null;
  const { quote } = job.documents;
  const quoteStatus = quote && getDisplayedStatus(quote, new Date(today));
  const totalText = quote && (describeQuotedTotal(quote) ?? 'No total yet');
  const quoteLabel =
    quoteStatus && `Quote for ${title}, ${totalText}, ${STATUS_LABELS[quoteStatus]}`;
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const summary = (
    <Row gap="xs" isWrapping isJustified>
      <Text variant="title" isTabular>
        {formatNumber(lengthFt, 1)}
        <Text variant="captionStrong" color="textMuted">
          {' ft'}
        </Text>
      </Text>
      <Row gap="xs" isWrapping style={styles.chips}>
        <Chip label={coverageLabel} tone={job.property.city ? 'primary' : 'neutral'} />
        {failLabel !== null && <Chip label={failLabel} tone="fail" />}
      </Row>
    </Row>
  );
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[title, subtitle, formatLength(lengthFt), coverageLabel, failLabel, date]
          .filter(Boolean)
          .join(', ')}
        onPress={() => router.navigate(getJobHref(job.id, 'plot'))}
        style={styles.content}
      >
        <Row gap="md" style={styles.header}>
          <PlanThumbnail plan={getPlan(job)} size={isNarrow ? 56 : 88} />
          <Column gap="sm" isFlexible style={styles.details}>
            <Column>
              <Row
                isWrapping={fontScale > MAX_INLINE_DATE_FONT_SCALE}
                isJustified
                style={styles.titleRow}
              >
                <Text variant="heading" numberOfLines={2}>
                  {title}
                </Text>
                <Text variant="caption" color="textMuted" style={styles.date}>
                  {date}
                </Text>
              </Row>
              <Text variant="caption" color="textMuted" numberOfLines={Math.ceil(fontScale)}>
                {subtitle}
              </Text>
            </Column>
            {!isNarrow && summary}
          </Column>
        </Row>
        {isNarrow && summary}
      </Touchable>
      {quoteStatus && quoteLabel ? (
        <Touchable
          aria-label={quoteLabel}
          onPress={() => router.navigate(getJobHref(job.id, 'quote'))}
          style={styles.quote}
        >
          <Text variant="label" isTabular>
            {totalText}
          </Text>
          <QuoteStatusChip status={quoteStatus} />
        </Touchable>
      ) : null}
      <IconButton
        icon={Ellipsis}
        color="textMuted"
        accessibilityLabel={`Options for ${title}${optionNumber ? `, option ${optionNumber}` : ''}`}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  header: { flexGrow: 1, alignItems: 'stretch' },
  details: { justifyContent: 'space-between', paddingVertical: 2 },
  date: { flexShrink: 0, paddingTop: 2 },
  titleRow: {
    alignItems: 'flex-start',
    columnGap: SPACING.sm,
    marginRight: SPACING.xl,
    marginBottom: 2,
  },
  quote: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  chips: { flexShrink: 1 },
  menuButton: { position: 'absolute', top: 3, right: -1 },
}));
