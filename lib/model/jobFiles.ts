export const JOBS_DIRECTORY = 'jobs';

/** The directory that holds all of a job's files. It is deleted and duplicated with the job. */
export function getJobDirectory(jobId: string): string {
  return `${JOBS_DIRECTORY}/${jobId}`;
}

export function getJobFilePath(jobId: string, fileName: string): string {
  return `${getJobDirectory(jobId)}/${fileName}`;
}
