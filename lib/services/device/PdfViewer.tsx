import type { ReactElement } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';

import { useColors } from '@/lib/theme/hooks';

import type { PdfViewerProps } from '../types';

/** The form editor magnifies its page, which blurs Android's default 2,048-pixel bitmap. */
const SINGLE_PAGE_RESOLUTION = 3072;

export function PdfViewer({ uri, isSinglePage, onError }: PdfViewerProps): ReactElement {
  const colors = useColors();
  return (
    <PdfRendererView
      source={uri}
      singlePage={isSinglePage}
      maxPageResolution={isSinglePage ? SINGLE_PAGE_RESOLUTION : undefined}
      onError={onError}
      style={{ backgroundColor: colors.surfaceMuted }}
    />
  );
}
