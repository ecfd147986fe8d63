import type { ReactElement } from 'react';

import type { Prices } from '@/lib/materials/pricing';
import type { Takeoff } from '@/lib/materials/takeoff';

import { LineSheet } from './LineSheet';
import { PostHolesSheet } from './PostHolesSheet';
import { PricesSheet } from './PricesSheet';
import { SizesSheet } from './SizesSheet';

export type OpenSheet =
  | { kind: 'prices' | 'postHoles' }
  | { kind: 'sizes'; styleId: string }
  | { kind: 'line'; lineId: string };

type Props = {
  sheet: OpenSheet;
  jobId: string;
  takeoff: Takeoff;
  prices: Prices;
  onClose: () => void;
};

export function SheetHost({
  sheet,
  jobId,
  takeoff,
  prices,
  onClose,
}: Props): ReactElement | undefined {
  switch (sheet.kind) {
    case 'prices':
      return <PricesSheet takeoff={takeoff} prices={prices} onClose={onClose} />;
    case 'postHoles':
      return <PostHolesSheet jobId={jobId} takeoff={takeoff} onClose={onClose} />;
    case 'sizes': {
      const styleTakeoff = takeoff.styles.find(({ style }) => style.id === sheet.styleId);
      return (
        styleTakeoff && (
          <SizesSheet
            jobId={jobId}
            takeoff={styleTakeoff}
            inputs={takeoff.settings}
            onClose={onClose}
          />
        )
      );
    }
    case 'line': {
      const line = takeoff.lines.find(({ id }) => id === sheet.lineId);
      return line && <LineSheet jobId={jobId} line={line} prices={prices} onClose={onClose} />;
    }
  }
}
