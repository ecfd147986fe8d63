import type { ReactElement } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';

import { useColors } from '@/lib/theme/hooks';

import type { PdfViewerProps } from '../types';

export function PdfViewer({ uri, isSinglePage, onError }: PdfViewerProps): ReactElement {
  const colors = useColors();
  return (
    <PdfRendererView
      source={uri}
      singlePage={isSinglePage}
      onError={onError}
      style={{ backgroundColor: colors.surfaceMuted }}
    />
  );
}
