export type AddressParts = { street: string; city: string; state: string; zip: string };

const ADDRESS_PATTERN =
  /^(.+), ?([^,\d]+?)(?:, ?| )([a-z]{2}|michigan)\.?,?(?: (\d{5}(?:-\d{4})?))?$/i;

/** Splits "street, city, state zip". Any other `address` is returned whole as the street. */
export function splitAddress(address: string): AddressParts {
  const match = ADDRESS_PATTERN.exec(address.replace(/,? (usa?|united states)$/i, ''));
  const [, street = address, city = '', state = '', zip = ''] = match ?? [];
  return { street, city, state: state.slice(0, 2).toUpperCase(), zip };
}
