import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <Screen header={null}>
      <EmptyState icon={Signpost} title={title} message={message}>
        <Button label="See my fence plans" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
