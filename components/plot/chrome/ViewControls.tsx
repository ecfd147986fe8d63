import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Ruler from 'lucide-react-native/icons/ruler';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { usePalette } from '../canvas/palette';
import type { Basemap } from '../canvas/useBasemap';
import { openSheet } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { formatCredits } from '../sheets/MenuSheet';
import { FloatingSurface, OVERLAY_FONT_SCALE } from './FloatingSurface';

/** The row under the header: the disclaimer, the data credits, the basemap toggle and the menu. */
export function ViewControls({
  editor,
  basemap,
}: EditorProps & { basemap: Basemap }): ReactElement {
  const colors = useColors();
  const { isImageryVisible, toggleImagery } = basemap;
  const palette = usePalette(isImageryVisible);
  const credits = formatCredits(editor.job);
  return (
    <Row gap="sm" isJustified style={styles.row}>
      <Column style={styles.notes}>
        <FloatingSurface gap="xs" style={styles.disclaimer}>
          <Ruler size={14} color={colors.textMuted} />
          <Text
            variant="captionStrong"
            color="textMuted"
            maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
            style={styles.disclaimerText}
          >
            Approximate, not a survey
          </Text>
        </FloatingSurface>
        {credits !== '' && (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
            style={[
              styles.credits,
              { color: palette.textMuted, backgroundColor: palette.noteFill },
            ]}
          >
            {credits}
          </Text>
        )}
      </Column>
      <FloatingSurface>
        {toggleImagery && (
          <IconButton
            icon={isImageryVisible ? Grid : Satellite}
            accessibilityLabel={isImageryVisible ? 'Show the grid' : 'Show satellite imagery'}
            onPress={toggleImagery}
          />
        )}
        <IconButton
          icon={Ellipsis}
          accessibilityLabel="More"
          onPress={() => openSheet(editor, { kind: 'menu' })}
        />
      </FloatingSurface>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  notes: { flexShrink: 1, alignItems: 'flex-start', gap: 3, pointerEvents: 'none' },
  disclaimer: { paddingHorizontal: 10, paddingVertical: SPACING.xs },
  disclaimerText: { fontSize: 12 },
  credits: { paddingHorizontal: 5, borderRadius: 6, fontSize: 10, lineHeight: 15 },
});
