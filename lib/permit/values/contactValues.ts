import type { Job } from '@/lib/model/job';
import { formatLastLine, formatPostalAddress, type PostalAddress } from '@/lib/text/postalAddress';
import { parseState } from '@/lib/text/states';

import {
  type Contact,
  EMPTY_CONTACT,
  getApplicant,
  getContractor,
  getOwner,
  getParcelNumber,
  getSiteAddress,
  getTenant,
} from '../contacts';
import { defineValues, type FormValue, type ValueDefinitions } from './formValue';

function defineAddress(getAddress: (job: Job) => PostalAddress): ValueDefinitions {
  const getState = ({ state }: PostalAddress): string => parseState(state) ?? state;
  return {
    address: ['full address', (job) => formatPostalAddress(getAddress(job))],
    street: ['street address', (job) => getAddress(job).street],
    city: ['city', (job) => getAddress(job).city],
    state: ['state', (job) => getState(getAddress(job))],
    zip: ['ZIP code', (job) => getAddress(job).zip],
    city_state_zip: ['city, state and ZIP', (job) => formatLastLine(getAddress(job))],
  };
}

function defineContact(getContact: (job: Job) => Contact): ValueDefinitions {
  return {
    name: ['name', (job) => getContact(job).name],
    phone: ['phone', (job) => getContact(job).phone],
    email: ['e-mail', (job) => getContact(job).email],
    ...defineAddress((job) => getContact(job).addressParts),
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

const SITE_DEFINITIONS = defineAddress(getSiteAddress);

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
