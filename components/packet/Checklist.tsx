import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Square from 'lucide-react-native/icons/square';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import { checkOffItem, setSectionEnabled } from '@/lib/jobs/documentEdits';
import type { ChecklistItem } from '@/lib/packet/checklist';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

const ICON_SIZE = 20;
const ROW_PADDING = { paddingLeft: SPACING.xs, paddingRight: SPACING.lg };

type RowProps = { jobId: string; item: ChecklistItem; isInPreview?: boolean };

function ChecklistRow({ jobId, item, isInPreview }: RowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { message, screenName, params, disabledSectionId, isCheckable } = item;
  const resolveItem = (): void => {
    const href = getJobHref(jobId, screenName, params);
    if (disabledSectionId) setSectionEnabled(jobId, disabledSectionId, true);
    // The plot screen is already on the stack, below this one.
    else if (screenName === 'plot') router.dismissTo(href);
    // A preview left on the stack would be built again after every edit.
    else if (isInPreview) router.replace(href);
    else router.navigate(href);
  };
  return (
    <Row style={styles.item}>
      {isCheckable ? (
        <Touchable
          role="checkbox"
          aria-checked={false}
          aria-label={`Check off: ${message}`}
          onPress={() =>
            changeJobWithUndo(jobId, 'Checked off', () => checkOffItem(jobId, message))
          }
          style={styles.leading}
        >
          <Square size={ICON_SIZE} color={colors.check} />
        </Touchable>
      ) : (
        <View style={styles.leading}>
          <View style={styles.bullet} />
        </View>
      )}
      <Touchable aria-label={message} onPress={resolveItem} style={styles.target}>
        <Text color="check" style={styles.message}>
          {message}
        </Text>
        <ChevronRight size={18} color={colors.check} style={styles.icon} />
      </Touchable>
    </Row>
  );
}

type Props = Omit<RowProps, 'item'> & {
  title: string;
  items: ChecklistItem[];
  isInitiallyExpanded?: boolean;
};

export function Checklist({ title, items, isInitiallyExpanded, ...rowProps }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded ?? false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.leading}>
          <CircleAlert size={ICON_SIZE} color={colors.check} />
        </View>
        <Column isFlexible style={styles.title}>
          <Text variant="label" color="check">
            {title}
          </Text>
        </Column>
        <Chevron size={ICON_SIZE} color={colors.check} style={styles.icon} />
      </Touchable>
      {isExpanded &&
        items.map((item, index) => <ChecklistRow key={index} item={item} {...rowProps} />)}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.checkContainer,
  },
  header: { ...ROW_PADDING, minHeight: BUTTON_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  title: { paddingVertical: SPACING.md },
  item: { ...ROW_PADDING, borderTopWidth: 1, borderColor: colors.background },
  leading: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bullet: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.check },
  target: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: { fontSize: 15, lineHeight: 20 },
  icon: { flexShrink: 0 },
}));
