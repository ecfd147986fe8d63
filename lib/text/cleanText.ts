/** Collapses white space and drops the invisible characters that pasted text carries. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}
