import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { List } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { formatListText } from '@/lib/materials/listText';
import { formatOrderCsv } from '@/lib/materials/order';
import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { getDocumentFileName } from '@/lib/packet/fileName';
import { useServices } from '@/lib/services/context';

import { UnappliedOptionNotice } from './notices';

const CSV_TYPE = { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' };
const FAILURES = { share: { title: 'Couldn’t share the order', message: 'Try again.' } };

export function OrderSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { cache, sharing } = useServices();
  const { failure, runAction } = useAction(FAILURES);
  const openPdf = (): void => {
    onClose();
    router.navigate(getJobHref(job.id, 'preview', { kind: 'order' }));
  };
  const shareText = (): Promise<void> => sharing.shareText(formatListText(job));
  const shareCsv = async (): Promise<void> => {
    const path = getJobFilePath(job.id, getDocumentFileName(job, 'Supplier order', 'csv'));
    await cache.writeBytes(path, new TextEncoder().encode(formatOrderCsv(job)));
    await sharing.shareFile(path, CSV_TYPE);
  };
  const shareOrder = (share: () => Promise<void>): Promise<void> =>
    runAction('share', () => share().then(onClose));
  return (
    <Sheet title="Supplier order" onClose={onClose}>
      <Text color="textMuted">Quantities, styles and colors. No prices.</Text>
      <UnappliedOptionNotice job={job} />
      <List>
        <ListRow title="PDF" detail="To print or attach" icon={FileText} onPress={openPdf} />
        <ListRow
          title="Text"
          detail="For a message"
          icon={MessageSquare}
          onPress={() => shareOrder(shareText)}
        />
        <ListRow
          title="CSV"
          detail="For a spreadsheet"
          icon={FileSpreadsheet}
          onPress={() => shareOrder(shareCsv)}
        />
      </List>
      <FailureNotice failure={failure} />
    </Sheet>
  );
}
