import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';

export default function NotFoundRoute(): ReactElement {
  return (
    <NotFoundScreen title="This page isn’t here" message="The link may be old or incomplete." />
  );
}
