import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { deleteOrphanedFiles, loadJobs } from '@/lib/jobs/lifecycle';
import { useServices } from '@/lib/services/context';
import { loadPreferences } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Loads fonts and saved data. Returns whether the first screen can render. */
export function useStartup(): boolean {
  const { files, subscribeToNetwork } = useServices();
  const [hasFonts, fontError] = useFonts(FONTS);
  const [hasPreferences, setHasPreferences] = useState(false);
  const [storageError, setStorageError] = useState<unknown>(null);

  useEffect(() => {
    const loadSavedData = async (): Promise<void> => {
      await loadPreferences();
      setHasPreferences(true);
      await loadJobs();
      // A failed cleanup is repeated at the next start.
      await deleteOrphanedFiles(files).catch(() => undefined);
    };
    loadSavedData().catch(setStorageError);
  }, [files]);

  useEffect(
    () => subscribeToNetwork((isOnline) => onlineManager.setOnline(isOnline)),
    [subscribeToNetwork],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushWrites);
    return () => subscription.remove();
  }, []);

  const isReady = hasPreferences && (hasFonts || fontError !== null);
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (storageError) throw storageError;
  return isReady;
}
