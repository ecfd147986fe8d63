import type { ReactElement } from 'react';

import type { Prices } from '@/lib/materials/pricing';
import type { Takeoff } from '@/lib/materials/takeoff';
import type { Job } from '@/lib/model/job';

import { LineSheet } from './LineSheet';
import { OrderSheet } from './OrderSheet';
import { PostHolesSheet } from './PostHolesSheet';
import { PricesSheet } from './PricesSheet';
import { SizesSheet } from './SizesSheet';

export type OpenSheet =
  | { kind: 'prices' | 'postHoles' | 'order' }
  | { kind: 'sizes'; styleId: string }
  | { kind: 'line'; lineId: string };

type Props = {
  sheet: OpenSheet;
  job: Job;
  takeoff: Takeoff;
  prices: Prices;
  onClose: () => void;
};

export function SheetHost({
  sheet,
  job,
  takeoff,
  prices,
  onClose,
}: Props): ReactElement | undefined {
  const jobId = job.id;
  switch (sheet.kind) {
    case 'order':
      return <OrderSheet job={job} onClose={onClose} />;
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
