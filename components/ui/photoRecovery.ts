// Android may destroy the app while the camera or the photo picker is in front. The app then
// starts again at the job list, and the system hands over the result with no record of its use.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { useServices } from '@/lib/services/context';
import { PHOTO_PURPOSES } from '@/lib/services/photoFormat';
import type { PickedPhotos, PickerService } from '@/lib/services/types';
import { getPreference, type Preference, setPreference } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';

const photoRequestSchema = z.object({
  /** The route of the screen that asked for the photos. */
  pathname: z.string(),
  source: z.enum(['camera', 'library']),
  purpose: z.enum(PHOTO_PURPOSES),
});

type PhotoRequest = z.infer<typeof photoRequestSchema>;
type RecoveredPick = PhotoRequest & { result: PickedPhotos };

const PENDING_PHOTO_REQUEST: Preference<PhotoRequest | null> = {
  name: 'pendingPhotoRequest',
  schema: photoRequestSchema.nullable(),
  defaultValue: null,
};

let recoveredPick: RecoveredPick | null = null;

/** Keeps `request` in storage for as long as `openPicker` runs. */
export async function trackPhotoRequest<Result>(
  request: PhotoRequest,
  openPicker: () => Promise<Result>,
): Promise<Result> {
  setPreference(PENDING_PHOTO_REQUEST, request);
  await flushWrites();
  return openPicker().finally(() => setPreference(PENDING_PHOTO_REQUEST, null));
}

async function recoverPendingRequest(pickers: PickerService): Promise<void> {
  const request = getPreference(PENDING_PHOTO_REQUEST);
  if (!request) return;
  setPreference(PENDING_PHOTO_REQUEST, null);
  const result = await pickers
    .recoverPhotos(request.purpose)
    .catch((): PickedPhotos => ({ status: 'picked', photos: [], unreadableCount: 1 }));
  if (!result) return;
  recoveredPick = { ...request, result };
  router.push(request.pathname);
}

/** At launch, reopens the screen whose picker was interrupted. Call it beside the root navigator. */
export function usePhotoRecovery(): void {
  const { pickers } = useServices();
  useEffect(() => void recoverPendingRequest(pickers), [pickers]);
}

/** Returns the recovered photos once, and only to the screen at `pathname`. */
export function takeRecoveredPick(pathname: string): RecoveredPick | null {
  const pick = recoveredPick;
  if (pick?.pathname !== pathname) return null;
  recoveredPick = null;
  return pick;
}
