import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import type { CitySummary } from '@/lib/api/types';
import { matchesSearch } from '@/lib/text/search';
import { getStateName, groupByState } from '@/lib/text/states';

function describeDataOnFile({ onFile }: CitySummary): string {
  const items = [
    onFile.heightLimits ? 'Height limits' : 'No height limits on file',
    onFile.setback && 'Setback',
    onFile.fee && 'Fee',
    onFile.neighborConsent && 'Neighbor consent',
    onFile.permitForm && 'Permit form',
  ];
  return items.filter(Boolean).join(' · ');
}

type Props = { cities: CitySummary[]; onChoose?: (cityId: string) => void };

export function CityList({ cities, onChoose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const matches = cities.filter(({ name, state }) =>
    matchesSearch(query, [name, state, getStateName(state)]),
  );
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
                detail={describeDataOnFile(city)}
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
          message="Anywhere else, you can still draw on the grid and get a materials list and a packet."
        >
          <Button label="Show all cities" variant="secondary" onPress={() => setQuery('')} />
        </EmptyState>
      )}
    </>
  );
}
