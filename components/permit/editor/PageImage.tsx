import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { extractFormPage } from '@/lib/packet/permit/cityFormFiles';
import { useServices } from '@/lib/services/context';

type Props = { directory: string; pageIndex: number; onError: () => void };

/** One blank page of the city's form, filling its parent. */
export function PageImage({ directory, pageIndex, onError }: Props): ReactElement | null {
  const { files, PdfViewer } = useServices();
  const { data: path, isError } = useQuery({
    queryKey: ['cityFormPage', directory, pageIndex],
    queryFn: () => extractFormPage(files, directory, pageIndex),
  });
  useEffect(() => {
    if (isError) onError();
  }, [isError, onError]);
  return path ? <PdfViewer uri={files.getUri(path)} isSinglePage onError={onError} /> : null;
}
