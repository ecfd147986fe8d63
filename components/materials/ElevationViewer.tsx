import { type ReactElement, useMemo, useState } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { type ElevationOptions, listElevations } from '@/lib/drawing/elevation';
import type { Job } from '@/lib/model/job';
import { useColors } from '@/lib/theme/hooks';

import { PillTabs } from './PillTabs';

/** From this window width, the list's pane is wide enough for the larger drawing's text. */
const LARGE_DRAWING_MIN_WINDOW_WIDTH = 1000;

function useElevationOptions(): ElevationOptions {
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';
  const isLarge = useWindowDimensions().width >= LARGE_DRAWING_MIN_WINDOW_WIDTH;
  return {
    ...(isLarge ? { width: 480, maxHeight: 220 } : { width: 310, maxHeight: 200 }),
    palette: {
      text: colors.textMuted,
      line: colors.outline,
      ground: colors.surfaceMuted,
      footing: colors.buildingFill,
      background: isDark ? 'dark' : 'light',
    },
  };
}

/** A drawing of one kind of fence or gate, with a tab for each of the others. */
export function ElevationViewer({ job }: { job: Job }): ReactElement {
  const options = useElevationOptions();
  const elevations = useMemo(() => listElevations(job), [job]);
  const [selectedId, setSelectedId] = useState<string>();
  const { id, title, details, draw } =
    elevations.find((elevation) => elevation.id === selectedId) ?? elevations[0];
  const detailTexts = details.map(({ label, value }) => `${label}: ${value}`);
  return (
    <>
      {elevations.length > 1 && (
        <PillTabs label="Drawings" tabs={elevations} selectedId={id} onSelect={setSelectedId} />
      )}
      <DrawingView
        drawing={draw(options)}
        accessibilityLabel={[`Drawing: ${title}`, ...detailTexts].join('. ')}
      />
    </>
  );
}
