import type { Job } from './job';

export const JOBS_DIRECTORY = 'jobs';

/** The directory that holds all of a job's files. */
export function getJobDirectory(jobId: string): string {
  return `${JOBS_DIRECTORY}/${jobId}`;
}

export function getJobFilePath(jobId: string, fileName: string): string {
  return `${getJobDirectory(jobId)}/${fileName}`;
}

/**
 * The files and directories, directly inside the job's directory, that `job` refers to.
 * Only these are copied with the job. Any other entry is deleted as unused.
 */
export function listJobFileNames({ property, documents }: Job): string[] {
  return [
    ...(property.site.survey ? [property.site.survey.fileName] : []),
    ...documents.photos.map(({ fileName }) => fileName),
    ...documents.attachments.map(({ fileName }) => fileName),
    ...documents.attachments.flatMap(({ form }) => form?.directoryName ?? []),
    ...(documents.cityForm ? [documents.cityForm.directoryName] : []),
  ];
}
