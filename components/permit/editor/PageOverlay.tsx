import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { ShapeList } from '@/components/ui/DrawingView';
import type { Job } from '@/lib/jobs/schema';
import { layOutText, layOutValue } from '@/lib/packet/permit/fill/entryLayout';
import { describeEntryProblem } from '@/lib/packet/permit/fill/entryProblems';
import type { FormFont } from '@/lib/packet/permit/fill/formFont';
import type { Box, FormEntry } from '@/lib/packet/permit/schema';
import type { Slot } from '@/lib/packet/permit/slots';
import { getContentLabel, resolveContent } from '@/lib/packet/permit/values';
import { LIGHT_COLORS } from '@/lib/theme/colors';

/**
 * Layout points per page point. iOS rasterizes a view at its layout size, and the PDF viewer fixes
 * its scale on loading, so the page is laid out large, once, and zoomed with a transform.
 */
export const LAYOUT_SCALE = 2;

/** Room for accents that rise above a tight box. */
const GLYPH_MARGIN = 3;

function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return {
    position: 'absolute',
    left: x * LAYOUT_SCALE,
    top: y * LAYOUT_SCALE,
    width: width * LAYOUT_SCALE,
    height: height * LAYOUT_SCALE,
  };
}

type EntryProps = { entry: FormEntry; job: Job; font: FormFont };

/** An entry as it will print. One without a value shows its label, which does not print. */
export const EntryView = memo(function EntryView({ entry, job, font }: EntryProps): ReactElement {
  const { box, content } = entry;
  const value = resolveContent(content, job);
  const shapes =
    value === ''
      ? layOutText(getContentLabel(content), box, font).map((shape) => ({
          ...shape,
          fill: LIGHT_COLORS.check,
        }))
      : layOutValue(value, box, font);
  const outerBox = { ...box, y: box.y - GLYPH_MARGIN, height: box.height + 2 * GLYPH_MARGIN };
  const hasProblem = describeEntryProblem(entry, job, font) !== undefined;
  return (
    <>
      {(!value || hasProblem) && (
        <View style={[getBoxStyle(box), hasProblem ? styles.problem : styles.valueless]} />
      )}
      <View style={getBoxStyle(outerBox)}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${box.x} ${outerBox.y} ${box.width} ${outerBox.height}`}
        >
          <ShapeList shapes={shapes} />
        </Svg>
      </View>
    </>
  );
});

export const EmptySlotViews = memo(function EmptySlotViews({
  slots,
}: {
  slots: Slot[];
}): ReactElement[] {
  return slots
    .filter((slot) => !slot.entry)
    .map(({ box }, index) => <View key={index} style={[getBoxStyle(box), styles.empty]} />);
});

// The page is white paper in both color schemes.
const styles = StyleSheet.create({
  empty: { borderRadius: 3, backgroundColor: LIGHT_COLORS.pass, opacity: 0.11 },
  valueless: { borderRadius: 3, backgroundColor: LIGHT_COLORS.checkContainer, opacity: 0.8 },
  problem: {
    borderRadius: 3,
    borderWidth: 2,
    borderColor: LIGHT_COLORS.fail,
    backgroundColor: LIGHT_COLORS.failContainer,
  },
});
