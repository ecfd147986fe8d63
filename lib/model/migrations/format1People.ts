import type { People } from '../people';
import type { Format1Job } from './format1Schema';

export function migratePeople(job: Format1Job): People {
  const { applicantRole, owner, tenant, contractor, isSelfBuilt } = job.permit;
  return { applicantRole, owner, tenant, contractor, isSelfBuilt };
}
