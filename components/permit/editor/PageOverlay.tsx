import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { ShapeList } from '@/components/ui/DrawingView';
import { layOutPreview } from '@/lib/formFill/fill/entryPreview';
import { describeEntryProblem } from '@/lib/formFill/fill/entryProblems';
import type { Slot } from '@/lib/formFill/slots';
import type { Box } from '@/lib/geometry/box';
import type { FormEntry } from '@/lib/model/cityForm';
import type { Job } from '@/lib/model/job';
import type { FormFont } from '@/lib/pdf/formFont';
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

export const EntryView = memo(function EntryView({ entry, job, font }: EntryProps): ReactElement {
  const { shapes, inkBox, isPrinted } = layOutPreview(entry, job, font);
  // Android backs an Svg with a bitmap of its size, about 95 MB for a box as large as the page.
  const svgBox = {
    ...inkBox,
    y: inkBox.y - GLYPH_MARGIN,
    height: inkBox.height + 2 * GLYPH_MARGIN,
  };
  const hasProblem = describeEntryProblem(entry, job, font) !== undefined;
  return (
    <>
      {(!isPrinted || hasProblem) && (
        <View style={[getBoxStyle(entry.box), hasProblem ? styles.problem : styles.valueless]} />
      )}
      <View style={getBoxStyle(svgBox)}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${svgBox.x} ${svgBox.y} ${svgBox.width} ${svgBox.height}`}
        >
          <ShapeList
            shapes={
              isPrinted ? shapes : shapes.map((shape) => ({ ...shape, fill: LIGHT_COLORS.check }))
            }
          />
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
