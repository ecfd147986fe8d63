/** Markup whose interpolated values have been escaped. Only `html` creates it. */
export type Html = { readonly markup: string };

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** Template tag that escapes strings, joins arrays, and omits false, null and undefined. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  // Unlike join, concatenation need not copy an inlined font at each level of nesting.
  let markup = literals[0];
  values.forEach((value, index) => (markup += serializeValue(value) + literals[index + 1]));
  return { markup };
}
