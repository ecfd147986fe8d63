import { rgb } from '@cantoo/pdf-lib';

import { createFormDocument, type FormLine, importDocument } from '@/test/fixtures/permitForms';

const listKeys = ({ pages }) =>
  pages.flatMap(({ blanks }) => blanks.map((blank) => blank.suggestedValueKey));

/** The value key of each blank in reading order; null for one left empty. */
async function recognizeFields(...pages: FormLine[][]) {
  return listKeys(await importDocument(await createFormDocument(...pages)));
}

/** Each "_" in `lines` is a printed blank. */
function recognizePrinted(...lines: (string | FormLine)[]) {
  return recognizeFields(
    lines.map((line) =>
      typeof line === 'string' ? { label: line.replaceAll('_', '_'.repeat(30)) } : line,
    ),
  );
}

function numberFields(lines: (string | FormLine)[]): FormLine[] {
  return lines.map((line, index) => ({
    name: `Text${index}`,
    ...(typeof line === 'string' ? { label: line } : line),
  }));
}

function drawCell(document, rectangle) {
  document.getPage(0).drawRectangle({ ...rectangle, borderWidth: 1, borderColor: rgb(0, 0, 0) });
}

const createHeading = (label: string) => ({ label, name: undefined });

describe('by field name', () => {
  test.each([
    ['Owner Name', 'owner_name'],
    ['NAME OF PROPERTY OWNER', 'owner_name'],
    ['topmostSubform[0].Page1[0].txtOwnerPhoneNumber[0]', 'owner_phone'],
    ['Owner eMail', 'owner_email'],
    ['Zip:\nProperty Owner’s Information', 'owner_zip'],
    ['contractor_license_#', 'contractor_license'],
    ['3 Applicants Mailing Address', 'applicant_address'],
    ['Job Site', 'site_address'],
    ['Building Site Address', 'site_address'],
    ['Describe the proposed work', 'work_description'],
    ['Parcel ID', 'parcel_number'],
    ['Fence Ht', 'fence_height'],
    ['Owner/Applicant', 'owner_name'],
    ['Owner (if different from applicant)', 'owner_name'],
    ['Owner’s cell', 'owner_phone'],
    ['Contractor/Company Name', 'contractor_name'],
    ['Owner address (street, city, state, ZIP)', 'owner_address'],
    ['Address where fence will be installed', 'site_address'],
    ['Property address (if different from mailing address)', 'site_address'],
    ['Permanent Parcel No', 'parcel_number'],
    ['Property Tax ID #', 'parcel_number'],
    ['Briefly describe the work to be performed', 'work_description'],
    ['Approximate cost of fence', 'work_value'],
    ['Contract price', 'work_value'],
    ['Total lineal footage of fence', 'fence_length'],
    ['Type of fence to be installed', 'fence_material'],
    ['Fence type/material', 'fence_material'],
    ['Estimated cost of construction', 'work_value'],
    ['Name of Homeowner(s) (please type or print)', 'owner_name'],
    ['Owner or Authorized Agent', 'owner_name'],
    ['Owner Email (REQ)', 'owner_email'],
    ['Owner Phone/Fax', 'owner_phone'],
    ['Owner phone and email', 'owner_phone_email'],
    ['Contractor’s Name, Address and Phone Number', 'contractor_name_address_phone'],
    ['Who will do the actual work?', 'contractor_name'],
    ['Auditor’s Parcel Number', 'parcel_number'],
    ['Property address or lot no', 'site_address'],
    ['Describe the project, including its effect on neighbors', 'work_description'],
  ])('%j gets %s', async (name, expected) => {
    expect(await recognizeFields([{ name }])).toEqual([expected]);
  });

  test.each([
    'Height',
    '17',
    'Architect Name',
    'Lender.Owner',
    'Owner’s Agent',
    'Owner/Contractor',
    'Signature of Owner',
    'Adjoining Owner Name',
    'Subcontractor Phone',
    'Contractor No',
    'Contractor Fax',
    'Owner License',
    'Project Name',
    'Existing Fence Height',
    'Fence Height (inches)',
    'Permit Cost',
    'Tax ID',
    'Addition Value',
    'Fence Location',
    'Fence Picket Color',
    'Owner Phone (evening)',
    'Owner Spouse Name',
    'Contractor City License',
    'Date work will be completed',
    'Cost of roof work',
    'Type of Construction',
    'Legal Description',
    'Job Site Acreage',
    'Lot/Account No',
    'Owner’s Attorney Name',
  ])('%j stays empty', async (name) => {
    expect(await recognizeFields([{ name }])).toEqual([null]);
  });

  test('only the first of two owners is filled', async () => {
    expect(await recognizeFields([{ name: 'Owner' }], [{ name: 'Owner_2' }])).toEqual([
      'owner_name',
      null,
    ]);
  });

  test('an address with a separate city field gets the street alone', async () => {
    expect(await recognizeFields([{ name: 'Owner Address' }, { name: 'Owner City' }])).toEqual([
      'owner_street',
      'owner_city',
    ]);
  });

  test('of the checkboxes, only Fence is checked', async () => {
    const lines = ['Fence', 'Owner', 'Pool fence'].map((name) => ({
      name,
      label: name,
      isCheckbox: true,
    }));
    expect(await recognizeFields(lines)).toEqual(['always_checked', null, null]);
  });
});

describe('conflicting evidence', () => {
  test.each<[string, FormLine[]]>([
    ['a name copied from another field', [{ name: 'Owner Name', label: 'Contractor' }]],
    ['a label for a third party', [{ name: 'Owner Name', label: 'Architect' }]],
    ['a label for something else', [{ name: 'Owner Phone', label: 'Zoning district' }]],
    ['a wrong tooltip on a named field', [{ name: 'Lender', tooltip: 'Owner name' }]],
    ['a wrong tooltip on a labeled field', [{ name: '4', label: 'Zone', tooltip: 'Owner name' }]],
    [
      'a repeated tooltip',
      [
        { name: '4', tooltip: 'Owner name' },
        { name: '5', tooltip: 'Owner name' },
      ],
    ],
    [
      'a line beside a date',
      [
        { name: 'Owner', y: 700 },
        { name: 'Date', x: 300, y: 700 },
      ],
    ],
    [
      'a line captioned as a signature',
      [
        { name: 'Owner', y: 700 },
        { label: 'Signature', y: 714 },
      ],
    ],
    ['an area code box', [{ name: 'Owner Phone 1', width: 25 }]],
    [
      'the office’s area',
      [
        { label: 'FOR OFFICE USE ONLY', y: 560 },
        { name: 'Fence Height', x: 350, y: 740 },
      ],
    ],
    [
      'a neighbor’s consent',
      [{ label: 'Consent of adjoining property owner' }, { name: 'Owner Name' }],
    ],
  ])('%s leaves the field empty', async (_, lines) => {
    expect(new Set(await recognizeFields(lines))).toEqual(new Set([null]));
  });

  test('a wrong tooltip does not override a clear name', async () => {
    expect(await recognizeFields([{ name: 'Value of Work', tooltip: 'Floors' }])).toEqual([
      'work_value',
    ]);
  });
});

describe('numbered fields', () => {
  test('a unique tooltip is used when nothing is printed', async () => {
    expect(await recognizeFields([{ name: '1', tooltip: 'Job address' }])).toEqual([
      'site_address',
    ]);
  });

  test('a phone belongs to the party above it, until another block starts', async () => {
    const lines = numberFields(['Owner:', 'Phone:', 'Engineer:', 'Email:']);
    expect(await recognizeFields(lines)).toEqual(['owner_name', 'owner_phone', null, null]);
  });

  test('a phone belongs to the party named in its row', async () => {
    const lines = numberFields([
      { label: 'Owner', y: 100 },
      { label: 'Phone', x: 250, y: 100 },
      { label: 'Contractor', y: 124 },
      { label: 'Phone', x: 270, y: 124 },
    ]);
    expect(await recognizeFields(lines)).toEqual([
      'owner_name',
      'owner_phone',
      'contractor_name',
      'contractor_phone',
    ]);
  });

  test('a heading names the party of the block under it', async () => {
    const lines = numberFields([
      createHeading('B. Contractor Information'),
      'Name',
      'Phone',
      createHeading('C. Bonding'),
      'Name',
      'Email',
    ]);
    expect(await recognizeFields(lines)).toEqual([
      'contractor_name',
      'contractor_phone',
      null,
      null,
    ]);
  });

  test('an unknown heading ends the block above it', async () => {
    const lines = numberFields([
      { label: 'Owner name', y: 100 },
      { ...createHeading('In an emergency'), y: 116 },
      { label: 'Phone', y: 132 },
    ]);
    expect(await recognizeFields(lines)).toEqual(['owner_name', null]);
  });

  test('a party does not spread into the next column', async () => {
    const lines = numberFields([
      { label: 'Owner name', y: 100 },
      { label: 'Lessee', x: 280, y: 100 },
      { label: 'Email', y: 124 },
      { label: 'Phone', x: 280, y: 124 },
    ]);
    expect(await recognizeFields(lines)).toEqual(['owner_name', null, 'owner_email', null]);
  });
});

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
      expect(listKeys(await importDocument(document))).toEqual(expected);
    },
  );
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
  expect(listKeys(await importDocument(document))).toEqual([
    ...['owner_name', 'owner_phone'],
    ...[null, null],
    ...['contractor_name', 'contractor_phone'],
  ]);
});

test('a second application in the file is filled in too', async () => {
  const createPage = (suffix: number) => [
    { name: `Owner Name ${suffix}` },
    { name: `Date Submitted ${suffix}` },
  ];
  expect(await recognizeFields(createPage(1), createPage(2))).toEqual([
    'owner_name',
    'today',
    'owner_name',
    'today',
  ]);
});
