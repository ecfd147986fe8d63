import type { Job } from '@/lib/model/job';
import { cleanText } from '@/lib/text/cleanText';
import { type AddressParts, splitAddress } from '@/lib/text/splitAddress';

import {
  type Contact,
  EMPTY_CONTACT,
  getApplicant,
  getContractor,
  getOwner,
  getParcelNumber,
  getTenant,
} from '../contacts';
import { defineValues, type FormValue, type ValueDefinitions } from './formValue';

function defineAddress(getAddress: (job: Job) => string): ValueDefinitions {
  const getParts = (job: Job): AddressParts => splitAddress(getAddress(job));
  const formatLastLine = ({ city, state, zip }: AddressParts): string =>
    city && `${city}, ${state} ${zip}`;
  return {
    address: ['full address', getAddress],
    street: ['street address', (job) => getParts(job).street],
    city: ['city', (job) => getParts(job).city],
    state: ['state', (job) => getParts(job).state],
    zip: ['ZIP code', (job) => getParts(job).zip],
    city_state_zip: ['city, state and ZIP', (job) => formatLastLine(getParts(job))],
  };
}

function defineContact(getContact: (job: Job) => Contact): ValueDefinitions {
  return {
    name: ['name', (job) => getContact(job).name],
    phone: ['phone', (job) => getContact(job).phone],
    email: ['e-mail', (job) => getContact(job).email],
    ...defineAddress((job) => getContact(job).address),
  };
}

/** "phone" becomes the key "owner_phone" with the label "Owner’s phone". */
function qualifyValues(labelPrefix: string, values: FormValue[]): FormValue[] {
  return values.map((value) => ({
    ...value,
    key: `${value.group}_${value.key}`,
    label: `${labelPrefix} ${value.label}`,
  }));
}

/** With a contractor on the job, either could be the applicant until the user says who is. */
function getKnownApplicant(job: Job): Contact {
  const isAmbiguous = job.people.applicantRole === null && getContractor(job).name !== '';
  return isAmbiguous ? EMPTY_CONTACT : getApplicant(job);
}

const SITE_DEFINITIONS = defineAddress((job) => cleanText(job.property.addressText));

const CONTRACTOR_DEFINITIONS: ValueDefinitions = {
  ...defineContact(getContractor),
  license: ['license number', (job) => getContractor(job).licenseNumber],
  license_expiry: ['license expiration', (job) => getContractor(job).licenseExpiry],
  insurer: ['workers’ compensation carrier', (job) => getContractor(job).insurer],
};

export const CONTACT_VALUES: FormValue[] = [
  ...qualifyValues('Site’s', defineValues('site', SITE_DEFINITIONS)),
  ...defineValues('site', { parcel_number: ['Parcel number', getParcelNumber] }),
  ...qualifyValues('Owner’s', defineValues('owner', defineContact(getOwner))),
  ...qualifyValues('Applicant’s', defineValues('applicant', defineContact(getKnownApplicant))),
  ...qualifyValues('Tenant’s', defineValues('tenant', defineContact(getTenant))),
  ...qualifyValues('Contractor’s', defineValues('contractor', CONTRACTOR_DEFINITIONS)),
];
