import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useEffect } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { createStylesHook } from '@/lib/theme/hooks';

/** Jobs and pending writes live outside React, so a failed render loses none of them. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  // An error at startup would otherwise leave the splash screen over this one.
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={Wrench}
        title="Something went wrong"
        message="This screen couldn’t be shown. Your fence plans are safe on this device."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
