import { ALWAYS_CHECKED_KEY, findFormValue } from '@/lib/permit/values';

import type { AnalyzedPage, DetectedBlank } from './detectedBlanks';
import { isInArea, listReservedAreas, readMeaning } from './fieldMeaning';
import { inferParty, type Reading } from './partyInference';
import { hasForeignWord, type Meaning, normalizeLabel } from './vocabulary';

type Match = { blank: DetectedBlank; valueKey: string; isPartyInferred: boolean };

/** A narrower input takes only part of a value, such as an area code. */
const MIN_INPUT_WIDTH = 50;
const SHORT_VALUE_KEY = /_(state|zip|height|length|value)$/;

function readCheckboxMeaning({ name, printedLabel }: DetectedBlank): Meaning | null {
  const label = printedLabel?.text ?? '';
  const isFence = /^fence( permit)?$/.test(normalizeLabel(name) || normalizeLabel(label));
  const isContradicted = hasForeignWord(label) || (label !== '' && !/fence/i.test(label));
  return isFence && !isContradicted ? { valueKey: ALWAYS_CHECKED_KEY } : null;
}

function readPage(page: AnalyzedPage): Map<DetectedBlank, Reading> {
  const reservedAreas = listReservedAreas(page);
  const readings = new Map<DetectedBlank, Reading>();
  for (const blank of page.blanks) {
    if (reservedAreas.some((area) => isInArea(blank, area))) continue;
    const meaning = blank.isCheckbox ? readCheckboxMeaning(blank) : readMeaning(blank, page);
    if (meaning?.attribute && !meaning.party) {
      const party = inferParty(blank, meaning.attribute, { page, readings });
      readings.set(blank, { ...meaning, party, isPartyInferred: true });
    } else if (meaning) {
      readings.set(blank, { ...meaning, isPartyInferred: false });
    }
  }
  return readings;
}

function listMatches(page: AnalyzedPage): Match[] {
  return [...readPage(page)].flatMap(([blank, reading]) => {
    const valueKey = reading.valueKey ?? `${reading.party}_${reading.attribute}`;
    const hasRoom =
      blank.isCheckbox || blank.box.width >= MIN_INPUT_WIDTH || SHORT_VALUE_KEY.test(valueKey);
    return hasRoom && findFormValue(valueKey)
      ? [{ blank, valueKey, isPartyInferred: reading.isPartyInferred }]
      : [];
  });
}

/** A second "Owner" may be a co-owner or a neighbor, so each value goes to one field at most. */
function isBestMatch({ blank, valueKey }: Match, matches: Match[]): boolean {
  const sameKeyMatches = matches.filter((match) => match.valueKey === valueKey);
  const isSameField = (match: Match): boolean =>
    match.blank === blank || (blank.isField && match.blank.name === blank.name);
  const firstExplicit = sameKeyMatches.find((match) => !match.isPartyInferred);
  return firstExplicit ? isSameField(firstExplicit) : sameKeyMatches.every(isSameField);
}

/** Leaves out what the form prints or asks for elsewhere: the dollar sign, or the city. */
function refineValueKey({ blank, valueKey }: Match, matches: Match[]): string {
  if (valueKey === 'work_value' && blank.printedLabel?.text.endsWith('$')) return 'work_amount';
  const party = /^(.+)_address$/.exec(valueKey)?.[1];
  const hasCityInput = matches.some((match) => match.valueKey.startsWith(`${party}_city`));
  return hasCityInput ? `${party}_street` : valueKey;
}

/** The value key of each input whose meaning is beyond doubt. */
export function recognizeInputs(pages: AnalyzedPage[]): Map<DetectedBlank, string> {
  const allMatches = pages.flatMap(listMatches);
  const matches = allMatches.filter((match) => isBestMatch(match, allMatches));
  return new Map(matches.map((match) => [match.blank, refineValueKey(match, matches)]));
}
