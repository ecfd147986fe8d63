import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaleBar } from '@/components/plan/canvas/ScaleBar';
import { useLabelFontScale } from '@/components/plan/LabelLayer';
import { usePalette } from '@/components/plan/palette';
import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinFittingItems } from '@/lib/drawing/measureText';
import type { Job } from '@/lib/model/job';
import { describeLotSource, getNorthDirection } from '@/lib/site/lotSource';
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '@/lib/theme/tokens';

import type { Basemap } from '../canvas/useImagery';

export const FOOTER_HEIGHT = 24;
/** Sources that give a copyright notice license their data on the condition that it shows whole. */
const COPYRIGHT_PATTERN = /^(copyright|©)/i;
const ICON_SIZE = 13;
/** The width of the credits' padding and icon, plus a margin for the city's heavier font. */
const CREDITS_INSET = 2 * SPACING.sm + SPACING.xs + ICON_SIZE + SPACING.sm;
const HIT_SLOP = (MIN_TOUCH_SIZE - FOOTER_HEIGHT) / 2;

/** The credits that the data sources ask for, then where the lot lines came from. */
function listCredits({ property: { parcel, site } }: Job): string[] {
  const lotSource = site.lot && `Lot lines: ${describeLotSource(site.lot)}`;
  const credits = [parcel?.credit, parcel?.buildingCredit, parcel?.streetCredit, lotSource];
  return [...new Set(credits.flatMap((credit) => credit || []))];
}

type Props = { job: Job; scale: number; basemap: Basemap };

/** One line: the scale, north, the city and the credits, which expand to their whole text. */
export function CanvasFooter({ job, scale, basemap }: Props): ReactElement {
  const palette = usePalette(basemap.isImageryVisible);
  const [isExpanded, setIsExpanded] = useState(false);
  const { city } = job.property;
  const notices = listCredits(job).filter((credit) => COPYRIGHT_PATTERN.test(credit));
  const credits = listCredits(job).filter((credit) => !notices.includes(credit));
  const [creditsWidth, setCreditsWidth] = useState(Infinity);
  const fontSize = TEXT_STYLES.footnote.fontSize * useLabelFontScale();
  const items = city ? [city.name, ...credits] : credits;
  const text = isExpanded
    ? items.join('\n')
    : joinFittingItems(items, fontSize, creditsWidth - CREDITS_INSET);
  const color = palette.textMuted;
  const backgroundColor = palette.isOverImagery ? palette.scrim : palette.background;
  const textProps = { variant: 'footnote', maxFontSizeMultiplier: OVERLAY_FONT_SCALE } as const;
  const Icon = isExpanded ? ChevronDown : Info;
  return (
    <Column style={styles.footer}>
      {notices.length > 0 && (
        <Text
          {...textProps}
          maxFontSizeMultiplier={1}
          style={[styles.notice, { color, backgroundColor }]}
        >
          {notices.join(' ')}
        </Text>
      )}
      <Row gap="xs" isJustified style={[styles.line, isExpanded && styles.expandedLine]}>
        <Row style={[styles.group, { backgroundColor }]}>
          <ScaleBar scale={scale} north={getNorthDirection(job.property)} color={color} />
        </Row>
        {items.length > 0 && (
          <View
            style={[styles.creditsArea, isExpanded && styles.expandedCreditsArea]}
            onLayout={({ nativeEvent }) => setCreditsWidth(nativeEvent.layout.width)}
          >
            <Touchable
              aria-label={items.join('. ')}
              aria-expanded={isExpanded}
              hitSlop={HIT_SLOP}
              onPress={() => setIsExpanded(!isExpanded)}
              style={[styles.group, styles.credits, { backgroundColor }]}
            >
              <Text {...textProps} numberOfLines={isExpanded ? undefined : 1} style={{ color }}>
                {city && (
                  <Text {...textProps} style={[styles.city, { color }]}>
                    {city.name}
                  </Text>
                )}
                {text.slice(city?.name.length)}
              </Text>
              <Icon size={ICON_SIZE} color={color} style={styles.icon} />
            </Touchable>
          </View>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 2, pointerEvents: 'box-none' },
  notice: {
    alignSelf: 'flex-end',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
    overflow: 'hidden',
    fontSize: 10,
    lineHeight: 12,
    pointerEvents: 'none',
  },
  line: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  // Beside the scale bar, the text's height would depend on the scale, which is fitted to that height.
  expandedLine: { flexDirection: 'column-reverse', alignItems: 'flex-start' },
  creditsArea: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  expandedCreditsArea: { alignSelf: 'stretch' },
  group: {
    minHeight: FOOTER_HEIGHT,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  credits: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  city: { fontFamily: FONT_FAMILY.semibold },
  icon: { flexShrink: 0 },
});
