import type { Href } from 'expo-router';

/** The files in app/jobs/[jobId]/. */
export type JobScreenName =
  | 'plot'
  | 'lot'
  | 'plat'
  | 'survey'
  | 'trace'
  | 'lookup'
  | 'send'
  | 'rules'
  | 'materials'
  | 'quote'
  | 'packet'
  | 'letter'
  | 'photos'
  | 'attachments'
  | 'applicant'
  | 'permit-form'
  | 'form'
  | 'blank-check'
  | 'files'
  | 'preview';

export function getJobHref(
  jobId: string,
  screenName: JobScreenName,
  params: Record<string, string> = {},
): Href {
  return { pathname: `/jobs/[jobId]/${screenName}`, params: { ...params, jobId } };
}
