export type TaskOptions = {
  /** Aborting it rejects the task, after its partial files are deleted. */
  signal: AbortSignal;
  /** Called with each new whole percentage. */
  onProgress(percent: number): void;
};

/** Records `byteCount` more bytes as done. Rejects once the task is aborted. */
export type AdvanceProgress = (byteCount: number) => Promise<void>;

/** File handles and checksums block the JavaScript thread, which also serves the Cancel button. */
const MAX_BLOCKING_MS = 50;

export function trackProgress(
  totalBytes: number,
  { signal, onProgress }: TaskOptions,
): AdvanceProgress {
  let doneBytes = 0;
  let reportedPercent = 0;
  let lastYieldTime = Date.now();
  return async (byteCount) => {
    doneBytes += byteCount;
    const percent = Math.floor((100 * doneBytes) / Math.max(totalBytes, 1));
    if (percent > reportedPercent) onProgress(percent);
    reportedPercent = percent;
    if (Date.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal.aborted)
      throw new Error(`The task was aborted after ${doneBytes} of ${totalBytes} bytes.`);
  };
}
