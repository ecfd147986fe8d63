import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { Image, useColorScheme, View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { drawSwatch } from '@/lib/drawing/swatch';
import { drawPlanThumbnail } from '@/lib/drawing/thumbnail';
import { drawYardView } from '@/lib/drawing/yardView';
import type { SectionId } from '@/lib/model/documents';
import { getPlan, type Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { listNewStyles } from '@/lib/plan/segments';
import { useServices } from '@/lib/services/context';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

const LINE_WIDTHS = ['70%', '100%', '84%', '94%', '62%', '100%', '78%', '90%', '56%'] as const;
const YARD_VIEW_SIZE = { width: 90, height: 72 };
const PLAN_SIZE = { width: 90, height: 112 };
const MAX_SWATCH_COUNT = 2;

type LineProps = { count: number; marker?: 'dot' | 'quantity' };

/** Stands for lines of text. */
export function TextLines({ count, marker }: LineProps): ReactElement[] {
  const styles = useStyles();
  return LINE_WIDTHS.slice(0, count).map((width, index) => (
    <View key={index} style={styles.lineRow}>
      {marker === 'dot' && <View style={styles.dot} />}
      <View style={styles.lineTrack}>
        <View style={[styles.line, { width }]} />
      </View>
      {marker === 'quantity' && <View style={[styles.line, styles.quantity]} />}
    </View>
  ));
}

export function SectionIllustration({ job, id }: { job: Job; id: SectionId }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { files } = useServices();
  const plan = getPlan(job);
  switch (id) {
    case 'cover':
      return (
        <>
          <TextLines count={1} />
          <DrawingView drawing={drawYardView(job, { ...YARD_VIEW_SIZE, scheme })} />
          <TextLines count={2} />
        </>
      );
    case 'permitForm':
      return (
        <>
          {LINE_WIDTHS.slice(0, 6).map((_, index) => (
            <View key={index} style={styles.field} />
          ))}
        </>
      );
    case 'plotPlan':
      return <DrawingView drawing={drawPlanThumbnail(plan, { ...PLAN_SIZE, palette: colors })} />;
    case 'markedSurvey': {
      const palette = {
        ...colors,
        fence: colors.fail,
        lotFill: colors.surface,
        gridMinor: undefined,
      };
      return <DrawingView drawing={drawPlanThumbnail(plan, { ...PLAN_SIZE, palette })} />;
    }
    case 'elevations': {
      const fenceStyles = listNewStyles(plan).slice(0, MAX_SWATCH_COUNT);
      return (
        <>
          {fenceStyles.map((style) => (
            <View key={style.id} style={styles.picture}>
              <DrawingView drawing={drawSwatch(style)} />
            </View>
          ))}
          {fenceStyles.length < MAX_SWATCH_COUNT && <TextLines count={2} />}
        </>
      );
    }
    case 'ordinanceCheck':
      return <TextLines count={8} marker="dot" />;
    case 'materials':
      return <TextLines count={9} marker="quantity" />;
    case 'neighborLetter':
      return (
        <>
          <TextLines count={5} />
          <View style={styles.field} />
        </>
      );
    case 'photos': {
      const uri = files.getUri(getJobFilePath(job.id, job.documents.photos[0].fileName));
      return (
        <>
          <Image aria-hidden source={{ uri }} style={[styles.picture, styles.photo]} />
          <TextLines count={2} />
        </>
      );
    }
    case 'attachments':
      return (
        <>
          <Paperclip size={22} color={colors.textMuted} />
          <TextLines count={5} />
        </>
      );
  }
}

const useStyles = createStylesHook((colors) => ({
  lineRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  lineTrack: { flex: 1 },
  line: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.outline, opacity: 0.35 },
  quantity: { width: 12, opacity: 0.6 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  field: { flex: 1, borderWidth: 1, borderColor: colors.outline, opacity: 0.55 },
  photo: { backgroundColor: colors.surfaceMuted },
  picture: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SPACING.xs,
  },
}));
