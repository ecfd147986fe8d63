/** Puts a no-break space between a number and the unit or noun after it. */
export function joinUnits(text: string): string {
  return text.replace(/([\d¼-¾⅛-⅞%]) (?=[a-z])/g, '$1\u00A0');
}
