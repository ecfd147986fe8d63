import type { ReactElement } from 'react';

import { getBarePdfPath, getJobFormDirectory } from '@/lib/formFill/formFiles';
import { confirmCityFormPages } from '@/lib/jobs/forms';
import type { SectionId } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';
import { getSelectedCityForm } from '@/lib/permit/formSelection';
import { useServices } from '@/lib/services/context';

import { FormQuestion } from './FormQuestion';
import { removeFormWithUndo } from './useCityFormActions';

type Props = {
  job: Job;
  /** The sections that `children` print. */
  sectionIds: SectionId[];
  children: ReactElement;
};

/** Renders a question in place of `children` while they would print a form that `needsReview`. */
export function FormReviewGate({ job, sectionIds, children }: Props): ReactElement {
  const { files } = useServices();
  const form = sectionIds.includes('permitForm') ? getSelectedCityForm(job) : null;
  const pdfPath = form?.needsReview && getBarePdfPath(getJobFormDirectory(job.id, form));
  // The build reports a missing file.
  if (!pdfPath || !files.hasFile(pdfPath)) return children;
  return (
    <FormQuestion
      title="Check every page"
      message="Remove this form if it has another client’s name or signature from an earlier job."
      pdfPath={pdfPath}
      rejectLabel="Remove form"
      confirmLabel="Use form"
      onReject={() => removeFormWithUndo(job.id)}
      onConfirm={async () => confirmCityFormPages(job.id)}
    />
  );
}
