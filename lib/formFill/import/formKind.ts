import type { AnalyzedPage } from './analyzePage';

export type FormKind = {
  isAssociation: boolean;
  /** Whether a bare "Height" or "Material" describes the fence. */
  isAboutFence: boolean;
};

/** The first phrases of a page hold its title. */
const TITLE_PHRASE_COUNT = 10;
const FENCE_TITLE = /\bfenc(e|es|ing)\b/i;
/** After a cover page. A list of permit types may also name a fence there. */
const FENCE_APPLICATION_TITLE = /\bfenc(e|ing)\b.*(application|notification|request)/i;
const ZONING_TITLE = /^(?!.*building).*zoning (permit|certificate|compliance|application)/i;
const ASSOCIATION_TITLE =
  /association|home ?owner|\bhoa\b|architectural|(property|exterior) (modification|change)/i;

/** A title in a table cell is taken for that cell's caption, so captions count too. */
function hasTitleWord(pages: AnalyzedPage[], pattern: RegExp): boolean {
  return pages.some(({ headings, blanks }) =>
    [...headings, ...blanks.flatMap(({ caption }) => caption ?? [])]
      .sort((a, b) => a.bounds.minY - b.bounds.minY)
      .slice(0, TITLE_PHRASE_COUNT)
      .some(({ text }) => text.length < 80 && pattern.test(text)),
  );
}

/** Reads the titles. An association's form or a zoning permit describes whatever is applied for. */
export function readFormKind(pages: AnalyzedPage[]): FormKind {
  const isAssociation = hasTitleWord(pages, ASSOCIATION_TITLE);
  const isAboutFence =
    isAssociation ||
    hasTitleWord(pages.slice(0, 1), FENCE_TITLE) ||
    hasTitleWord(pages.slice(0, 1), ZONING_TITLE) ||
    hasTitleWord(pages.slice(1, 2), FENCE_APPLICATION_TITLE);
  return { isAssociation, isAboutFence };
}
