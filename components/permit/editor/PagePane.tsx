import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Size } from '@/lib/geometry/bounds';
import { createStylesHook, useIsWide } from '@/lib/theme/hooks';
import { RADIUS } from '@/lib/theme/tokens';

import { PageCanvas } from './PageCanvas';
import { PageImage } from './PageImage';
import type { FormEditor } from './useFormEditor';

export function PagePane({ editor }: { editor: FormEditor }): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const { pdfPath, pageIndex } = editor;
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [failedPageIndex, setFailedPageIndex] = useState<number | null>(null);
  if (failedPageIndex === pageIndex) {
    return (
      <EmptyState
        icon={FileX}
        title="This page can’t be shown"
        message="You can still fill it in from the list."
      />
    );
  }
  return (
    <View
      testID="form-viewport"
      style={[styles.viewport, isWide && styles.rounded]}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      {viewport.width > 0 && (
        <PageCanvas
          key={`${pageIndex}:${viewport.width}`}
          editor={editor}
          viewport={viewport}
          pageImage={
            <PageImage
              key={pdfPath}
              pdfPath={pdfPath}
              pageIndex={pageIndex}
              onError={() => setFailedPageIndex(pageIndex)}
            />
          }
        />
      )}
    </View>
  );
}

export function PageStepper({ editor }: { editor: FormEditor }): ReactElement | null {
  const { pageIndex, pageCount, showPage } = editor;
  if (pageCount === 1) return null;
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel="Previous page"
        isRepeatable
        isDisabled={pageIndex === 0}
        onPress={() => showPage(pageIndex - 1)}
      />
      <Text
        variant="captionStrong"
        aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
        aria-live="polite"
        isTabular
        maxFontSizeMultiplier={1.4}
      >
        {pageIndex + 1} of {pageCount}
      </Text>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel="Next page"
        isRepeatable
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => showPage(pageIndex + 1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  rounded: { borderRadius: RADIUS.control },
}));
