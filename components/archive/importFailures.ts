import { ArchiveLimitError, ArchiveRefusal, type RefusalReason } from '@/lib/jobs/archive/format';

export type ImportFailure = { title: string; message: string; canRetry: boolean };

const REFUSALS: Record<RefusalReason, Omit<ImportFailure, 'canRetry'>> = {
  foreign: {
    title: 'This isn’t a job or a backup',
    message: 'Choose a file whose name ends in “.cornerpost.zip”.',
  },
  truncated: {
    title: 'This file is incomplete',
    message: 'Download it again, or ask for a new copy.',
  },
  corrupt: {
    title: 'This file is damaged',
    message: 'Download it again, or ask for a new copy.',
  },
  repacked: {
    title: 'This file was zipped again',
    message: 'Choose the file that Cornerpost made.',
  },
  newer_version: {
    title: 'This file needs a newer Cornerpost',
    message: 'Update the app, then import it again.',
  },
  unsafe_name: {
    title: 'This file isn’t safe to import',
    message: 'Ask for a new copy.',
  },
};

export function describeImportFailure(error: unknown): ImportFailure {
  if (error instanceof ArchiveRefusal) return { ...REFUSALS[error.reason], canRetry: false };
  if (error instanceof ArchiveLimitError) {
    return { title: 'This file is too large', message: error.message, canRetry: false };
  }
  return {
    title: 'Couldn’t import it',
    message: 'Free some space on this device, then try again.',
    canRetry: true,
  };
}
