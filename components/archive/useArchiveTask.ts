import { useEffect, useRef, useState } from 'react';

import { waitForPaint } from '@/components/ui/waitForPaint';
import type { TaskOptions } from '@/lib/jobs/archive/progress';

type Outcome<Result> =
  | { status: 'done'; result: Result }
  | { status: 'failed'; error: unknown }
  | { status: 'canceled' };

type ArchiveTask = {
  /** Null while no task runs. */
  percent: number | null;
  runTask<Result>(task: (options: TaskOptions) => Promise<Result>): Promise<Outcome<Result>>;
  cancelTask(): void;
};

/** Runs one long task at a time. Starting another, or unmounting, cancels it. */
export function useArchiveTask(): ArchiveTask {
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const cancelTask = (): void => controllerRef.current?.abort();
  const runTask: ArchiveTask['runTask'] = async (task) => {
    cancelTask();
    const controller = new AbortController();
    controllerRef.current = controller;
    setPercent(0);
    await waitForPaint();
    try {
      return {
        status: 'done',
        result: await task({ signal: controller.signal, onProgress: setPercent }),
      };
    } catch (error) {
      return controller.signal.aborted ? { status: 'canceled' } : { status: 'failed', error };
    } finally {
      if (controllerRef.current === controller) setPercent(null);
    }
  };
  return { percent, runTask, cancelTask };
}
