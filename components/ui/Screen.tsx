import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, useIsWide } from '@/lib/theme/hooks';
import { MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme/tokens';

import { Column } from './Stack';

type Props = {
  header: ReactNode;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  /** A second pane, shown only in a wide window. */
  aside?: ReactNode;
  /** False when `children` fill the screen or scroll by themselves. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** Room for a field's error message between the caret and the footer. */
const CARET_CLEARANCE = 56;

/** The frame of a screen: safe areas, keyboard avoidance, readable width and the second pane. */
export function Screen({
  header,
  footer,
  aside,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, SPACING.md);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      <View style={styles.panes}>
        {isWide && aside ? (
          <View style={[styles.aside, { paddingBottom: bottomPadding }]}>{aside}</View>
        ) : null}
        <Column isFlexible>
          {isScrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.column,
                styles.content,
                { paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom) },
              ]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <Column isFlexible>{children}</Column>
          )}
          {footer ? (
            <KeyboardStickyView
              offset={{ opened: bottomPadding - SPACING.md }}
              style={[styles.footer, { paddingBottom: bottomPadding }]}
            >
              <Column
                gap="sm"
                style={styles.column}
                onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              >
                {footer}
              </Column>
            </KeyboardStickyView>
          ) : null}
        </Column>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panes: { flex: 1, flexDirection: 'row' },
  aside: { flex: 0.9, paddingLeft: SPACING.lg, paddingTop: SPACING.xs },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  footer: { paddingTop: SPACING.md, backgroundColor: colors.background },
}));
