import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import Shovel from 'lucide-react-native/icons/shovel';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { describeDepthSource, getPostDepth } from '@/lib/materials/postDepth';
import { type Prices, priceTakeoff } from '@/lib/materials/pricing';
import { getTallestHeight, type Takeoff } from '@/lib/materials/takeoff';
import type { Job } from '@/lib/model/job';
import { formatLength } from '@/lib/text/format';
import { formatInches } from '@/lib/text/sizes';

import { ElevationViewer } from './ElevationViewer';
import { ShallowPostsNotice } from './notices';
import type { OpenSheet } from './SheetHost';
import { StyleList } from './StyleList';
import { TotalRow } from './TotalRow';

type Props = {
  job: Job;
  takeoff: Takeoff;
  prices: Prices;
  onOpenSheet: (sheet: OpenSheet) => void;
};

export function MaterialList({ job, takeoff, prices, onOpenSheet }: Props): ReactElement {
  const { settings, styles, tearOutFt } = takeoff;
  const estimate = priceTakeoff(takeoff, prices);
  const heightFt = getTallestHeight(takeoff);
  return (
    <>
      <Card>
        <ElevationViewer job={job} />
        <TotalRow
          takeoff={takeoff}
          estimate={estimate}
          onPress={() => onOpenSheet({ kind: 'prices' })}
        />
      </Card>
      <ShallowPostsNotice jobId={job.id} takeoff={takeoff} />
      {styles.map((styleTakeoff) => (
        <StyleList
          key={styleTakeoff.style.id}
          jobId={job.id}
          takeoff={styleTakeoff}
          inputs={settings}
          estimate={estimate}
          onOpenSizes={() => onOpenSheet({ kind: 'sizes', styleId: styleTakeoff.style.id })}
          onOpenLine={(lineId) => onOpenSheet({ kind: 'line', lineId })}
        />
      ))}
      <ListCard>
        <ListRow
          title={`Post holes, ${formatInches(getPostDepth(settings, heightFt))} deep`}
          detail={describeDepthSource(settings, heightFt) ?? undefined}
          icon={Shovel}
          onPress={() => onOpenSheet({ kind: 'postHoles' })}
        />
        <ListRow
          title="Layout sheet"
          detail="Where to dig each post"
          icon={Ruler}
          onPress={() => router.navigate(getJobHref(job.id, 'preview', { kind: 'layout' }))}
        />
        {tearOutFt > 0 && (
          <ListRow title="Old fence to take out" detail={formatLength(tearOutFt)} icon={Trash2} />
        )}
      </ListCard>
      <Text variant="caption" color="textMuted" isCentered>
        Tap a line to see its math. Measure before you order.
      </Text>
    </>
  );
}
