import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { extractFormPage } from '@/lib/formFill/cityFormFiles';
import { useServices } from '@/lib/services/context';
import { LIGHT_COLORS } from '@/lib/theme/colors';

type Props = { directory: string; pageIndex: number; onError: () => void };

/** One blank page of the city's form, filling its parent. */
export function PageImage({ directory, pageIndex, onError }: Props): ReactElement {
  const { files, PdfViewer } = useServices();
  const { data: path, isError } = useQuery({
    queryKey: ['cityFormPage', directory, pageIndex],
    queryFn: () => extractFormPage(files, directory, pageIndex),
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
  return <PdfViewer uri={files.getUri(path)} isSinglePage onError={onError} />;
}
