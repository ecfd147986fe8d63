import { router } from 'expo-router';

/** A screen opened by a link has no history, so it returns to the job list. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
