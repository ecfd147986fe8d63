import { type Href, router } from 'expo-router';

/** The files in app/jobs/[jobId]/. */
export type JobScreenName =
  | 'plot'
  | 'lookup'
  | 'rules'
  | 'materials'
  | 'packet'
  | 'letter'
  | 'photos'
  | 'attachments'
  | 'applicant'
  | 'permit-form'
  | 'city-form'
  | 'preview';

export function getJobHref(
  jobId: string,
  screenName: JobScreenName,
  params: Record<string, string> = {},
): Href {
  return { pathname: `/jobs/[jobId]/${screenName}`, params: { ...params, jobId } };
}

/** A screen opened by a link has no history, so it returns to the job list. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
