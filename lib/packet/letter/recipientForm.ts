import { z } from 'zod';

import type { Job } from '@/lib/model/job';
import { cleanText } from '@/lib/text/cleanText';

import { getAddressKey } from './addressKeys';
import { listRecipients } from './recipients';

const MAX_TEXT_LENGTH = 100;

type RecipientValues = { name: string; address: string };

const textSchema = z
  .string()
  .overwrite(cleanText)
  .max(MAX_TEXT_LENGTH, `Use up to ${MAX_TEXT_LENGTH} characters.`);

/** Refuses an empty neighbor, and an address that another recipient of `job` has. */
export function createRecipientFormSchema(
  job: Job,
  recipientId: string,
): z.ZodType<RecipientValues, RecipientValues> {
  const otherKeys = listRecipients(job)
    .filter(({ id, address }) => id !== recipientId && address !== '')
    .map(({ address }) => getAddressKey(address));
  return z
    .object({
      name: textSchema,
      address: textSchema.refine(
        (address) => !otherKeys.includes(getAddressKey(address)),
        'That house is already on your list.',
      ),
    })
    .refine(({ name, address }) => name + address !== '', {
      path: ['address'],
      message: 'Enter a name or an address.',
    });
}
