const FRAME_DURATION_MS = 16;

/** Lets a progress state show before blocking work. A timer of 0 ms can fire before React renders. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, FRAME_DURATION_MS));
}
