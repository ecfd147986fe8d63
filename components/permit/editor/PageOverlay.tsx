import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { ShapeList } from '@/components/ui/DrawingView';
import type { EditableBlank } from '@/lib/formFill/editableBlanks';
import { layOutPreview } from '@/lib/formFill/fill/entryLayout';
import { describeEntryProblem } from '@/lib/formFill/fill/entryProblems';
import { type Bounds, expandBounds, getBoundsSize } from '@/lib/geometry/bounds';
import type { FormEntry } from '@/lib/model/form';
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

function getBoundsStyle({ minX, minY, maxX, maxY }: Bounds): ViewStyle {
  return {
    position: 'absolute',
    left: minX * LAYOUT_SCALE,
    top: minY * LAYOUT_SCALE,
    width: (maxX - minX) * LAYOUT_SCALE,
    height: (maxY - minY) * LAYOUT_SCALE,
  };
}

type EntryProps = { entry: FormEntry; job: Job; font: FormFont };

export const EntryView = memo(function EntryView({ entry, job, font }: EntryProps): ReactElement {
  const { shapes, inkBounds, isPlaceholder } = layOutPreview(entry, job);
  // Android backs an Svg with a bitmap of its size, about 95 MB for bounds as large as the page.
  const svgBounds = expandBounds(inkBounds, GLYPH_MARGIN);
  const { width, height } = getBoundsSize(svgBounds);
  const hasProblem = describeEntryProblem(entry, job, font) !== undefined;
  return (
    <>
      {(isPlaceholder || hasProblem) && (
        <View
          style={[getBoundsStyle(entry.bounds), hasProblem ? styles.problem : styles.valueless]}
        />
      )}
      <View style={getBoundsStyle(svgBounds)}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${svgBounds.minX} ${svgBounds.minY} ${width} ${height}`}
        >
          <ShapeList
            shapes={
              isPlaceholder
                ? shapes.map((shape) => ({ ...shape, fill: LIGHT_COLORS.check }))
                : shapes
            }
          />
        </Svg>
      </View>
    </>
  );
});

type BlankProps = { blanks: EditableBlank[]; selectedId?: string };

export function EmptyBlankViews({ blanks, selectedId }: BlankProps): ReactElement[] {
  return blanks
    .filter(({ id, entry, isReserved }) => !entry && (!isReserved || id === selectedId))
    .map(({ id, bounds }) => (
      <View
        key={id}
        style={[getBoundsStyle(bounds), id === selectedId ? styles.selected : styles.empty]}
      />
    ));
}

// The page is white paper in both color schemes.
const styles = StyleSheet.create({
  empty: { borderRadius: 3, backgroundColor: LIGHT_COLORS.pass, opacity: 0.11 },
  selected: { borderRadius: 4, borderWidth: 3, borderColor: LIGHT_COLORS.primary },
  valueless: { borderRadius: 3, backgroundColor: LIGHT_COLORS.checkContainer, opacity: 0.8 },
  problem: {
    borderRadius: 3,
    borderWidth: 2,
    borderColor: LIGHT_COLORS.fail,
  },
});
