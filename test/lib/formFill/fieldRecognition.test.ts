import { createFormDocument, type FormLine, listSuggestedKeys } from '@/test/fixtures/permitForms';

async function recognizeFields(...pages: FormLine[][]) {
  return listSuggestedKeys(await createFormDocument(...pages));
}

function numberFields(lines: (string | FormLine)[]): FormLine[] {
  return lines.map((line, index) => ({
    name: `Text${index}`,
    ...(typeof line === 'string' ? { label: line } : line),
  }));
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
