import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { ARCHIVES_DIRECTORY } from '@/lib/jobs/archive/format';
import { deleteUnusedFiles } from '@/lib/jobs/files';
import { loadJobs } from '@/lib/jobs/lifecycle';
import { useJobStore } from '@/lib/jobs/store';
import { JOBS_DIRECTORY } from '@/lib/model/jobFiles';
import { useServices } from '@/lib/services/context';
import { loadPreferences, readUnreadPreferences } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Loads fonts and saved data. Returns whether the first screen can render. */
export function useStartup(): boolean {
  const { files, cache, subscribeToNetwork } = useServices();
  const [hasFonts, fontError] = useFonts(FONTS);
  const [hasPreferences, setHasPreferences] = useState(false);
  const [storageError, setStorageError] = useState<unknown>(null);

  useEffect(() => {
    const loadSavedData = async (): Promise<void> => {
      for (const directory of [JOBS_DIRECTORY, ARCHIVES_DIRECTORY])
        void cache.deleteDirectory(directory).catch(() => undefined);
      await loadPreferences();
      setHasPreferences(true);
      await loadJobs();
      // A failed cleanup is repeated at the next start.
      await deleteUnusedFiles(files).catch(() => undefined);
    };
    loadSavedData().catch(setStorageError);
  }, [files, cache]);

  useEffect(
    () => subscribeToNetwork((isOnline) => onlineManager.setOnline(isOnline)),
    [subscribeToNetwork],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      void flushWrites();
      void readUnreadPreferences();
    });
    return () => subscription.remove();
  }, []);

  const isReady = hasPreferences && (hasFonts || fontError !== null);
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  useEffect(
    () =>
      useJobStore.subscribe((state, previousState) => {
        if (state.refusedChangeCount > previousState.refusedChangeCount)
          showToast('That change couldn’t be made. Your job is as it was.');
      }),
    [],
  );

  if (storageError) throw storageError;
  return isReady;
}
