import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { PdfViewerProps } from '@/lib/services/types';
import { useColors } from '@/lib/theme/hooks';

import { postToPdfServer } from './pdfClient';

async function rasterizePdf(uri: string): Promise<string[]> {
  const pdf = await (await fetch(uri)).blob();
  return (await postToPdfServer('/rasterize', pdf)).json();
}

const FILL_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** Shows the pages of a real PDF as images. A double click zooms. */
export function PdfViewer({ uri, isSinglePage, onError }: PdfViewerProps): ReactElement {
  const colors = useColors();
  const [pageUrls, setPageUrls] = useState<string[]>([]);
  const [isZoomed, setIsZoomed] = useState(false);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    rasterizePdf(uri).then(setPageUrls, () => reportError());
  }, [uri]);

  if (isSinglePage) {
    return <img alt="" src={pageUrls[0]} style={{ ...FILL_STYLE, pointerEvents: 'none' }} />;
  }
  const pageWidth = isZoomed ? '200%' : 'min(100% - 24px, 816px)';
  return (
    <div
      onDoubleClick={() => setIsZoomed(!isZoomed)}
      style={{ ...FILL_STYLE, overflow: 'auto', background: colors.surfaceMuted }}
    >
      {pageUrls.map((url, index) => (
        <img
          key={index}
          alt={`Page ${index + 1}`}
          src={url}
          style={{ display: 'block', width: pageWidth, margin: '12px auto' }}
        />
      ))}
    </div>
  );
}
