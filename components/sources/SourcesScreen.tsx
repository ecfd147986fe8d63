import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatCount } from '@/lib/text/format';

import { CityList } from './CityList';
import { CoverageLoader } from './CoverageLoader';
import { OfficeList } from './OfficeList';

export function SourcesScreen(): ReactElement {
  const { view = 'offices' } = useLocalSearchParams<{ view?: string }>();
  return (
    <Screen header={<ScreenHeader title="Sources" />}>
      <CoverageLoader>
        {({ cities, sourceOffices }) => (
          <>
            <SegmentedControl
              label="Sources"
              options={[
                { label: 'Offices', value: 'offices' },
                { label: formatCount(cities.length, 'city', 'cities'), value: 'cities' },
              ]}
              value={view}
              onChange={(value) => router.setParams({ view: value })}
            />
            {view === 'cities' ? (
              <CityList cities={cities} offices={sourceOffices} />
            ) : (
              <OfficeList offices={sourceOffices} />
            )}
          </>
        )}
      </CoverageLoader>
    </Screen>
  );
}
