import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { useCoverageQuery } from '@/lib/api/queries';
import type { Coverage } from '@/lib/api/types';

/** Renders `children` with the coverage list, or its loading or error state. */
export function CoverageLoader({
  children,
}: {
  children: (coverage: Coverage) => ReactElement;
}): ReactElement {
  const { data, isFetching, refetch } = useCoverageQuery();
  if (data) return children(data);
  if (isFetching) return <LoadingState message="Loading cities and offices…" />;
  return (
    <EmptyState
      icon={WifiOff}
      title="Couldn’t load the list"
      message="Check your connection. Once it has loaded, it works offline."
    >
      <Button label="Retry" onPress={refetch} />
    </EmptyState>
  );
}
