import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { extractPage } from '@/lib/pdf/extractPage';
import { useServices } from '@/lib/services/context';
import { LIGHT_COLORS } from '@/lib/theme/colors';

type Props = { pdfPath: string; pageIndex: number; onError: () => void };

/** One page of the form without its entries, filling its parent. */
export function PageImage({ pdfPath, pageIndex, onError }: Props): ReactElement {
  const services = useServices();
  const { cache, PdfViewer } = services;
  const { data: path, isError } = useQuery({
    queryKey: ['formPage', pdfPath, pageIndex],
    queryFn: () => extractPage(services, pdfPath, pageIndex),
  });
  useEffect(() => {
    if (isError) onError();
  }, [isError, onError]);
  if (!path)
    return (
      <ActivityIndicator
        size="large"
        color={LIGHT_COLORS.primary}
        style={StyleSheet.absoluteFill}
      />
    );
  return <PdfViewer uri={cache.getUri(path)} isSinglePage onError={onError} />;
}
