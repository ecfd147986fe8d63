import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import type { CitySummary, SourceOffice } from '@/lib/api/types';
import { matchesCitySearch } from '@/lib/text/search';
import { groupByState } from '@/lib/text/states';

function describeDataOnFile({ onFile }: CitySummary): string {
  const items = [
    onFile.heightLimits ? 'Height limits' : 'No height limits on file',
    onFile.setback && 'Setback',
    onFile.fee && 'Fee',
    onFile.neighborConsent && 'Neighbor consent',
    onFile.cityForm && 'Link to the city’s form',
    onFile.permitForm && 'Cornerpost application page',
  ];
  return items.filter(Boolean).join(' · ');
}

function describeCity(city: CitySummary, offices: SourceOffice[]): string {
  const officeNames = offices
    .filter(({ id }) => city.parcelOfficeIds.includes(id))
    .map(({ officeName }) => officeName);
  const dataOnFile = describeDataOnFile(city);
  return officeNames.length > 0
    ? `${dataOnFile}\nLot lines: ${officeNames.join('; ')}`
    : dataOnFile;
}

type Props = {
  cities: CitySummary[];
  /** With these, each city names its parcel offices. */
  offices?: SourceOffice[];
  onChoose?: (cityId: string) => void;
};

export function CityList({ cities, offices = [], onChoose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const matches = cities.filter((city) => matchesCitySearch(query, city));
  return (
    <>
      <SearchField label="Search cities" value={query} onChange={setQuery} />
      {groupByState(matches).map(({ stateName, items }) => (
        <Section key={stateName} title={stateName}>
          <ListCard>
            {items.map((city) => (
              <ListRow
                key={city.id}
                title={city.name}
                detail={describeCity(city, offices)}
                onPress={onChoose && (() => onChoose(city.id))}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      {matches.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No covered city matches"
          message="Elsewhere, you still get a plan, a materials list and a packet."
        >
          <Button label="Show all cities" variant="secondary" onPress={() => setQuery('')} />
        </EmptyState>
      )}
    </>
  );
}
