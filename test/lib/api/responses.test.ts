import { lookupResponseSchema } from '@/lib/api/responses';
import { createLookupResponse, createParcel } from '@/test/fixtures/lookups';

const parcel = createParcel();
const parseParcel = (changes) =>
  lookupResponseSchema.parse(createLookupResponse({ parcel: { ...parcel, ...changes } })).parcel;

test('a new lookup status is unknown', () => {
  const response = { ...createLookupResponse(), status: 'choose_unit' };

  expect(lookupResponseSchema.parse(response).status).toBe('unknown');
});

test('a new lot line role is unknown', () => {
  const lotLines = parcel.lotLines.map((lotLine) => ({ ...lotLine, role: 'railway' }));

  expect(parseParcel({ lotLines }).lotLines[0].role).toBe('unknown');
});

test('a new building kind is an obstacle and not the house', () => {
  const buildings = [{ ...parcel.buildings[0], kind: 'barn' }];

  expect(parseParcel({ buildings }).buildings[0].kind).toBe('shed');
});

test('a lot line beyond the polygon is refused', () => {
  expect(() => parseParcel({ lotLines: [{ ...parcel.lotLines[0], endIndex: 9 }] })).toThrow();
});
