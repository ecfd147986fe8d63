import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePhotoRecovery } from '@/components/ui/photoRecovery';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { TapShield } from '@/components/ui/TapShield';
import { ToastHost } from '@/components/ui/Toast';
import { createQueryClient } from '@/lib/api/queryClient';
import { useWriteStatus } from '@/lib/storage/writeQueue';
import { createStylesHook, useColors } from '@/lib/theme/hooks';

import { SaveFailureBanner } from './SaveFailureBanner';
import { useStartup } from './useStartup';

/** The theme's background fills each screen, and shows behind the screens during a transition. */
function ScreenStack(): ReactElement {
  const { background } = useColors();
  usePhotoRecovery();
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, freezeOnBlur: true }} />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [queryClient] = useState(createQueryClient);
  const hasWriteFailed = useWriteStatus((status) => status.hasFailed);
  if (!useStartup()) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          {hasWriteFailed && <SaveFailureBanner />}
          <SheetProvider>
            <SafeAreaInsetsContext value={hasWriteFailed ? { ...insets, top: 0 } : insets}>
              <ScreenStack />
            </SafeAreaInsetsContext>
          </SheetProvider>
          <ToastHost />
          <TapShield />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
