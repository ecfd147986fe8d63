import { z } from 'zod';

import { applicantInputsSchema } from '@/lib/model/applicantInputs';
import { contractorSchema } from '@/lib/model/people';
import { cleanText } from '@/lib/text/cleanText';
import { parsePrice } from '@/lib/text/parsePrice';

import { isValidPhone } from './phone';

const MAX_TEXT_LENGTH = 200;

export const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, `Use up to ${MAX_TEXT_LENGTH} characters.`);

/** Nothing is required, so empty text is always valid. */
function createOptionalSchema(isValid: (text: string) => boolean, message: string): z.ZodString {
  return z.string().refine((text) => cleanText(text) === '' || isValid(cleanText(text)), message);
}

export const contactFormSchema = z.object({
  name: textSchema,
  phone: createOptionalSchema(isValidPhone, 'Enter all 10 digits, with the area code.'),
  email: createOptionalSchema(
    (text) => z.email().safeParse(text).success,
    'Enter an e-mail address like name@example.com.',
  ),
});

export const applicantFormSchema = applicantInputsSchema.extend({
  owner: applicantInputsSchema.shape.owner.extend({
    ...contactFormSchema.shape,
    address: textSchema,
  }),
  tenant: contactFormSchema,
  contractor: contractorSchema.extend({
    ...contactFormSchema.shape,
    address: textSchema,
    licenseNumber: textSchema,
    licenseExpiry: textSchema,
    insurer: textSchema,
  }),
  parcelNumber: textSchema,
  workValue: createOptionalSchema(
    (text) => parsePrice(text) !== null,
    'Enter an amount like 4,500, up to $1,000,000.',
  ),
});
