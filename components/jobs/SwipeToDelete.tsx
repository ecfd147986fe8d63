import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useRef } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

/** Calls `onDelete` after a swipe to the left, and slides back. Screen readers use the card's menu. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.filled}
      childrenContainerStyle={styles.filled}
      onSwipeableOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <Column aria-hidden gap="xs" style={styles.action}>
          <Trash size={22} color={colors.fail} />
          <Text variant="captionStrong" color="fail">
            Delete
          </Text>
        </Column>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  filled: { flexGrow: 1 },
  action: {
    width: 96,
    marginLeft: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.failContainer,
  },
}));
