import { rgb } from '@cantoo/pdf-lib';

import { createFormDocument, type FormLine, listSuggestedKeys } from '@/test/fixtures/permitForms';

/** Each "_" in a string of `lines` is a printed blank. */
async function recognizePrinted(...lines: (string | FormLine)[]) {
  const formLines = lines.map((line) =>
    typeof line === 'string' ? { label: line.replaceAll('_', '_'.repeat(30)) } : line,
  );
  return listSuggestedKeys(await createFormDocument(formLines));
}

function drawCell(document, rectangle) {
  document.getPage(0).drawRectangle({ ...rectangle, borderWidth: 1, borderColor: rgb(0, 0, 0) });
}

describe('printed forms', () => {
  test.each([
    [
      'bare labels on an association’s form',
      ['Sample Homeowners Association', 'NAME _ PHONE _'],
      ['owner_name', 'owner_phone'],
    ],
    ['bare labels on a city’s form', ['Name _ Phone _'], ['applicant_name', 'applicant_phone']],
    [
      'a bare height on a fence form',
      ['Fence Application', 'Height: _ Material: _'],
      ['fence_height', 'fence_material'],
    ],
    ['a bare height on another form', ['Building Permit', 'Height: _'], [null]],
    ['two bare heights', ['Fence Application', 'Height: _', 'Height: _'], [null, null]],
    ['a height in inches', ['Fence height _ inches'], [null]],
    [
      'an existing and a proposed fence',
      ['Existing fence to be removed', 'Fence height _', 'Proposed fence', 'Fence height _'],
      [null, 'fence_height'],
    ],
    [
      'a neighbor’s row',
      ['Job address _', 'I agree to the fence on our common lot line:', 'Owner _ Address _'],
      ['site_address', null, null],
    ],
    ['the only address', ['Owner name _', 'Address _'], ['owner_name', 'site_address']],
    [
      'the only address, if it is for mail',
      ['Owner name _', 'Mailing address _'],
      ['owner_name', 'owner_address'],
    ],
    [
      'an address after the site’s',
      ['Job address _', 'Owner name _', 'Address _'],
      ['site_address', 'owner_name', 'owner_address'],
    ],
    [
      'the date of applying, not of signing',
      ['Date _', 'Signature _ Date _'],
      ['today', null, null],
    ],
    [
      'labels without lines',
      ['Owner name:', 'Phone:', 'A note that runs across the whole width of the page.'],
      ['owner_name', 'owner_phone'],
    ],
    [
      'an owner or lessee',
      ['B. OWNER OR LESSEE', 'Name _ Cell phone _'],
      ['owner_name', 'owner_phone'],
    ],
    ['a short line before a choice', [{ label: '_____ Fence' }], ['always_checked']],
    ['a label above its line', ['Description of work:', '_'], ['work_description']],
    [
      'typed boxes',
      [
        'Fence Application',
        'Type: [ ] Wood   [ ] Vinyl   [ ] Other',
        'Work: [ ] New   [ ] Replacement',
      ],
      ['material_wood', 'material_vinyl', null, 'work_type_new', 'work_type_replacement'],
    ],
    [
      'boxes after their labels',
      ['Fence Application', 'Wood [ ]   Vinyl [ ]'],
      ['material_wood', 'material_vinyl'],
    ],
    [
      'boxes about the old fence',
      ['Fence Application', 'Existing fence: [ ] Wood   [ ] Vinyl'],
      [null, null],
    ],
    [
      'yes or no',
      ['Corner lot?  [ ] Yes  [ ] No', 'Is there a pool?  [ ] Yes  [ ] No'],
      ['corner_lot_yes', 'corner_lot_no', null, null],
    ],
    [
      'a business’s labels in the contractor’s block',
      ['Contractor Information', 'Company _ Office phone _', 'Contact person _ Email _'],
      ['contractor_name', 'contractor_phone', null, 'contractor_email'],
    ],
    [
      'a business’s labels in the owner’s block',
      ['Owner _ Work phone _', 'Contact person _ Email _'],
      ['owner_name', null, null, null],
    ],
    [
      'a contractor’s company rather than its person',
      ['Contractor Information', 'Name _', 'Company name _ Phone _'],
      [null, 'contractor_name', 'contractor_phone'],
    ],
    ['an owner and a date that start the form', ['Owner _ Date _'], ['owner_name', 'today']],
    ['who performs the work', ['Work to be performed by _'], ['contractor_name']],
    ['an aluminum box', ['Fence Application', 'Type: [ ] Aluminum'], ['material_aluminum']],
    [
      'yard boxes',
      ['Fence Application', 'Location: [ ] Front   [ ] Side   [ ] Back'],
      ['yard_front', 'yard_side', 'yard_rear'],
    ],
    [
      'yard boxes about something else',
      ['Fence Application', 'Setbacks: [ ] Front yard', 'Gate location: [ ] Side'],
      [null, null],
    ],
    [
      'a location after the site’s address',
      ['Fence Application', 'Job address _', 'Location _'],
      ['site_address', 'fence_location'],
    ],
    [
      'heights under each material',
      [
        'Fence Application',
        'Wood Fence',
        'Height 4ft [ ]  6ft [ ]',
        'Aluminum Fence',
        'Height 4ft [ ]',
      ],
      ['wood_height_4', 'wood_height_6', 'aluminum_height_4'],
    ],
    [
      'printed names beside signatures',
      ['Owner name _', 'Owner signature _ Print name _', 'Signature of contractor _ Print name _'],
      ['owner_name', null, 'owner_name', null, null],
    ],
    [
      'an address that differs from the owner’s',
      ['Job address _', 'Applicant _', 'Address (if different from owner) _'],
      ['site_address', 'applicant_name', 'applicant_address'],
    ],
    [
      'a bare material on an association’s form',
      ['Architectural Request', 'Materials _'],
      ['fence_material'],
    ],
    [
      'a bare color on an association’s form that lists other work',
      ['Architectural Request', 'Exterior painting', 'Color _'],
      [null],
    ],
    [
      'a first and a last name',
      ['Owner Information', 'First name _ Last name _', 'Phone _'],
      ['owner_first_name', 'owner_last_name', 'owner_phone'],
    ],
    [
      'a wordy heading',
      ['IDENTIFICATION OF OWNER OR LESSEE', 'Name _ Phone _'],
      ['owner_name', 'owner_phone'],
    ],
    [
      'a heading shared with the architect',
      ['Contractor/Architect/Engineer', 'Company name _ Phone _'],
      ['contractor_name', 'contractor_phone'],
    ],
    [
      'a party whose own label is not understood',
      ['Contractor as shown on certificate _', 'Phone _'],
      [null, 'contractor_phone'],
    ],
    [
      'parties to circle',
      [
        ...['Owner', 'Tenant', 'Contractor'].map((label, index) => ({
          label,
          x: 50 + 150 * index,
          y: 80,
        })),
        { label: `Name ${'_'.repeat(80)}`, y: 104 },
      ],
      ['applicant_name'],
    ],
    [
      'the expiry of a license, not of a policy',
      ['Contractor _', 'Policy no. _ Expires _', 'License no. _ Expires _'],
      ['contractor_name', null, null, 'contractor_license', 'contractor_license_expiry'],
    ],
    [
      'an address named for the association',
      ['Oak Hills Homeowners Association', 'Mailing address _', 'Oak Hills address _'],
      ['owner_address', 'site_address'],
    ],
    ['a project’s location alone', ['Project location _'], ['site_address']],
    [
      'a project’s location after its address',
      ['Project address _', 'Project location _'],
      ['site_address', 'fence_location'],
    ],
    [
      'a height after the box of its work',
      ['Building Permit', '[ ] Fence:          Height _', '[ ] Shed:          Height _'],
      ['always_checked', 'fence_height', null, null],
    ],
    [
      'a Fence box with instructions',
      ['[ ] Fencing - attach the neighbors’ signatures'],
      ['always_checked'],
    ],
    ['a rule under a letterhead', ['Phone: 313-555-0100', '_'], [null]],
    [
      'a part for the staff',
      ['Job address _', ' ', ' ', 'To be completed by staff', 'Parcel no. _'],
      ['site_address', null],
    ],
    ['dots for a line', [`Owner name ${'.'.repeat(60)}`], ['owner_name']],
    [
      'short lines after Yes and No',
      [{ label: 'Is this a corner lot? Yes _____ No _____ If so, call the office.' }],
      ['corner_lot_yes', 'corner_lot_no'],
    ],
    [
      'short lines before heights',
      ['Fence Application', { label: 'Height: ____ 4 ft ____ 6 ft' }],
      ['height_4', 'height_6'],
    ],
    [
      'two questions in a row',
      ['Pool?  [ ] Yes  [ ] No          Waterfront lot?  [ ] Yes  [ ] No'],
      [null, null, 'next_to_water_yes', 'next_to_water_no'],
    ],
    [
      'an option with an aside',
      ['Fence Application', 'Type: [ ] Chain link (barbs down)'],
      ['material_chain_link'],
    ],
    [
      'questions for labels',
      ['Fence Application', 'How tall will it be? _', 'Who is building the fence? _'],
      ['fence_height', 'contractor_name'],
    ],
    [
      'a unit between two blanks',
      ['Fence Application', 'to be _ feet in height and _'],
      [null, null],
    ],
    [
      'a row about a shed',
      ['Fence and Shed Application', 'For sheds: Width _ Height _'],
      [null, null],
    ],
    ['a house’s color', ['Architectural Request', 'House color _'], [null]],
    [
      'a phone after its area code',
      [{ label: `Owner phone (_____) ${'_'.repeat(30)}` }],
      [null, 'owner_phone'],
    ],
    [
      'a label that wraps',
      [
        { label: 'Describe the proposed improvement, including its size and', y: 100 },
        { label: 'materials:', y: 112 },
        { label: '_'.repeat(80), y: 132 },
      ],
      ['work_description'],
    ],
    [
      'labels over one line',
      [
        { label: 'Owner name', y: 100 },
        { label: 'Phone', x: 300, y: 100 },
        { label: '_'.repeat(80), y: 120 },
      ],
      ['owner_name', 'owner_phone'],
    ],
    [
      'a party under a line, which is signed',
      [
        { label: '_'.repeat(40), y: 100 },
        { label: 'Homeowner', y: 112 },
      ],
      [null],
    ],
    [
      'captions under one line',
      [
        { label: '_'.repeat(80), y: 100 },
        { label: 'Owner name', y: 112 },
        { label: 'Phone', x: 300, y: 112 },
      ],
      ['owner_name', 'owner_phone'],
    ],
    [
      'a field among printed blanks',
      [{ label: 'Owner', name: 'Text1' }, 'Parcel no. _'],
      ['owner_name', 'parcel_number'],
    ],
  ])('%s', async (_, lines, expected) => {
    expect(await recognizePrinted(...lines)).toEqual(expected);
  });

  test.each([
    [
      'inside its cell',
      30,
      [
        { label: 'Owner name', x: 53, y: 110 },
        { label: 'Phone', x: 253, y: 110 },
      ],
      ['owner_name', 'owner_phone'],
    ],
    [
      'above a field',
      30,
      [
        { label: 'Zone', x: 53, y: 110 },
        { name: '1', x: 50, y: 125, width: 190 },
        { label: 'Lot', x: 253, y: 110 },
        { label: 'Owner name', x: 53, y: 140 },
      ],
      [null, null],
    ],
    ['in the cell before', 18, [{ label: 'Owner name:', x: 53, y: 113 }], ['owner_name']],
  ])(
    'a table’s label %s is read, and its borders are not blanks',
    async (_, height, lines, expected) => {
      const document = await createFormDocument([{ label: 'Part 1', y: 95 }, ...lines]);
      for (const x of [50, 250]) drawCell(document, { x, y: 692 - height, width: 200, height });
      expect(await listSuggestedKeys(document)).toEqual(expected);
    },
  );
});

test('a cell that names only a party is the heading of the cells under it', async () => {
  const document = await createFormDocument([
    { label: 'Contractor', x: 53, y: 110 },
    { label: 'Name', x: 53, y: 140 },
  ]);
  for (const y of [662, 632]) drawCell(document, { x: 50, y, width: 400, height: 30 });
  expect(await listSuggestedKeys(document)).toEqual(['contractor_name']);
});

test('a cell of a grid is read from its row and its column', async () => {
  const cells = [
    ['', 'Name', 'Phone'],
    ['Owner', '', ''],
    ['Architect', '', ''],
    ['Contractor', '', ''],
  ].flatMap((row, rowIndex) =>
    row.map((label, columnIndex) => ({ label, x: 53 + 150 * columnIndex, y: 113 + 20 * rowIndex })),
  );
  const document = await createFormDocument(cells);
  for (const { x, y } of cells)
    drawCell(document, { x: x - 3, y: 785 - y, width: 150, height: 20 });
  expect(await listSuggestedKeys(document)).toEqual([
    ...['owner_name', 'owner_phone'],
    ...[null, null],
    ...['contractor_name', 'contractor_phone'],
  ]);
});
