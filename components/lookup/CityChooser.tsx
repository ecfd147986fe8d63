import type { ReactElement } from 'react';

import { CityList } from '@/components/sources/CityList';
import { CoverageLoader } from '@/components/sources/CoverageLoader';
import { LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { useCityRequest } from '@/lib/api/queries';
import type { City } from '@/lib/model/city';

type Props = { onChoose: (city: City) => void; onBack: () => void };

export function CityChooser({ onChoose, onBack }: Props): ReactElement {
  const cityRequest = useCityRequest();
  useBackHandler(true, onBack);
  const requestCity = (cityId: string): void =>
    cityRequest.mutate(cityId, {
      onSuccess: (city) => onChoose(city),
      onError: () => showToast('Couldn’t load that city’s rules. Check your connection.'),
    });
  return (
    <Screen header={<ScreenHeader title="Choose my city" onBack={onBack} />}>
      {cityRequest.isPending ? (
        <LoadingState message="Loading the city’s rules…" />
      ) : (
        <CoverageLoader>
          {({ cities }) => (
            <>
              <Text color="textMuted">
                Pick the city that the lot is in, which isn’t always the one on your mail.
              </Text>
              <CityList cities={cities} onChoose={requestCity} />
            </>
          )}
        </CoverageLoader>
      )}
    </Screen>
  );
}
