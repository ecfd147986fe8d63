import { getJobTitle, type Job } from '@/lib/model/job';

const MAX_TEXT_LENGTH = 60;

/** ASCII words, which no file system, URI or mail app alters. */
function listAsciiWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/[\u0300-\u036f'’]/g, '');
  return plainText.slice(0, MAX_TEXT_LENGTH).match(/[a-z0-9]+/gi) ?? [];
}

/** "100-Sample-St-fence-packet.pdf" for the `documentTitle` "Fence packet". */
export function getDocumentFileName(job: Job, documentTitle: string, extension = 'pdf'): string {
  const hasTitle = (job.name + job.property.addressText).trim() !== '';
  const jobWords = listAsciiWords(hasTitle ? getJobTitle(job) : '');
  const [firstWord, ...otherWords] = listAsciiWords(documentTitle);
  const leadingWords = jobWords.length > 0 ? [...jobWords, firstWord.toLowerCase()] : [firstWord];
  return `${[...leadingWords, ...otherWords].join('-')}.${extension}`;
}

/** The picked file's `name` in ASCII, as a PDF. */
export function getAttachmentFileName(name: string): string {
  const stem = listAsciiWords(name.replace(/\.\w{2,4}$/, '')).join('-') || 'Attachment';
  return `${stem}.pdf`;
}
