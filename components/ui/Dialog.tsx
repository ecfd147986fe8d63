import { type ReactElement, useEffect } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { Button } from './Button';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { guardPress } from './Touchable';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** A confirmation, visible while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const styles = useStyles();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View collapsable={false} onAccessibilityEscape={onCancel} style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={guardPress(onCancel)}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button label="Cancel" variant="plain" onPress={onCancel} />
        </ScrollView>
      </View>
      <TapShield />
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  message: { marginBottom: SPACING.md },
}));
