import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ARCHIVE_EXTENSION } from '@/lib/jobs/archive/format';

type Props = { fileName: string; detail: string };

/** Omits the archive's long extension, which would wrap on a phone. */
export function ArchiveCard({ fileName, detail }: Props): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon={FileArchive}
        title={fileName.replace(`.${ARCHIVE_EXTENSION}`, '')}
        detail={detail}
      />
    </ListCard>
  );
}
