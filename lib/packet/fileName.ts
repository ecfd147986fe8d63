import { getJobTitle, type Job } from '@/lib/model/job';

const MAX_TITLE_LENGTH = 60;

/** "100-Sample-St-fence-packet.pdf". It is ASCII, so no file system, URI or mail app alters it. */
export function getPacketFileName(job: Job): string {
  const hasTitle = (job.name + job.property.addressText).trim() !== '';
  const words = (hasTitle ? getJobTitle(job) : '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .slice(0, MAX_TITLE_LENGTH)
    .match(/[a-z0-9]+/gi);
  return words ? `${words.join('-')}-fence-packet.pdf` : 'Fence-packet.pdf';
}
