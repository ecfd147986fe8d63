import type { LookupResponse, Parcel } from '@/lib/api/types';
import type { City } from '@/lib/model/city';
import { getStreetLine, isSameAddress, listAddressLines } from '@/lib/text/address';

export type LookupLocation = {
  /** What the user typed or picked, before the server corrected it. */
  typedAddress: string;
  /** The address to print. */
  addressText: string;
  /** Null if none was obtained. */
  city: City | null;
};

/** What the user accepted at the end of a lookup. */
export type LookupOutcome = LookupLocation &
  (
    | {
        status: 'found';
        parcel: Parcel;
        streets: LookupResponse['streets'];
        streetCredit: string | null;
        /** The request that gives this lot again, if the user picked it from the nearby ones. */
        chosenLotRequest: { address: string; candidateId: string } | null;
      }
    | {
        /**
         * `failed`: no answer, so a later lookup may succeed. `no_lot`: no lot is on file.
         * `rejected`: none of the nearby lots is the user's. `uncovered`: the city is not covered.
         */
        status: 'failed' | 'no_lot' | 'rejected' | 'uncovered';
      }
  );

export type FoundOutcome = Extract<LookupOutcome, { status: 'found' }>;

/** The county's address for a lot that the user picked, if it is not the one being printed. */
export function findOtherLotAddress(outcome: FoundOutcome): string | null {
  if (!outcome.chosenLotRequest) return null;
  const { siteAddress } = outcome.parcel;
  const [streetLine = '', ...localityLines] = listAddressLines(outcome.addressText);
  if (!siteAddress || isSameAddress(siteAddress, streetLine)) return null;
  return [getStreetLine(siteAddress), ...localityLines].join(', ');
}
