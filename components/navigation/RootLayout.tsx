import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/Toast';
import { createQueryClient } from '@/lib/api/queryClient';
import { useWriteStatus } from '@/lib/storage/writeQueue';
import { createStylesHook } from '@/lib/theme/hooks';

import { SaveFailureBanner } from './SaveFailureBanner';
import { useStartup } from './useStartup';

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
          <BottomSheetModalProvider>
            {hasWriteFailed && <SaveFailureBanner />}
            <SafeAreaInsetsContext value={hasWriteFailed ? { ...insets, top: 0 } : insets}>
              <Stack
                screenOptions={{
                  headerShown: false,
                  freezeOnBlur: true,
                  contentStyle: styles.root,
                }}
              />
            </SafeAreaInsetsContext>
          </BottomSheetModalProvider>
          <ToastHost />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
