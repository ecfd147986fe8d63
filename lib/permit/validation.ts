import { z } from 'zod';

import { applicantInputsSchema } from '@/lib/model/applicantInputs';
import { cleanText } from '@/lib/text/cleanText';
import { hasDecimalComma, parsePrice } from '@/lib/text/parsePrice';
import { parseState } from '@/lib/text/states';

import { describeExpiryProblem } from './licenseExpiry';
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

export const addressFormSchema = z
  .object({
    street: textSchema,
    city: textSchema,
    state: createOptionalSchema((text) => parseState(text) !== null, 'Enter a state, like MI.'),
    zip: createOptionalSchema((text) => /^\d{5}([- ]?\d{4})?$/.test(text), 'Enter 5 digits.'),
  })
  .refine(({ street, city }) => cleanText(street) === '' || cleanText(city) !== '', {
    path: ['city'],
    message: 'Enter the city here, not in the street.',
  });

export const contractorFormSchema = contactFormSchema.extend({
  address: addressFormSchema,
  licenseNumber: textSchema,
  licenseExpiry: z.string().superRefine((text, context) => {
    const message = describeExpiryProblem(text);
    if (message) context.addIssue({ code: 'custom', message });
  }),
  insurer: textSchema,
});

export const applicantFormSchema = applicantInputsSchema.extend({
  owner: contactFormSchema.extend({ address: addressFormSchema, isAtSite: z.boolean() }),
  tenant: contactFormSchema,
  contractor: contractorFormSchema,
  parcelNumber: textSchema,
  workValue: createOptionalSchema(
    (text) => parsePrice(text) !== null,
    'Enter an amount like 4,500, up to $1,000,000.',
  ).refine((text) => !hasDecimalComma(text), 'A comma needs three digits after it, as in 6,400.'),
});
