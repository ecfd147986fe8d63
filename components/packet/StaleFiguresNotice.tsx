import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { updateJobPart } from '@/lib/jobs/store';
import type { Job } from '@/lib/model/job';
import {
  dismissStaleFigures,
  listStaleFigures,
  replaceStaleFigures,
} from '@/lib/packet/letter/letterText';

export function StaleFiguresNotice({ job }: { job: Job }): ReactElement | null {
  const figures = listStaleFigures(job);
  if (figures.length === 0) return null;
  const lines = figures.map(
    ({ quotedText, currentText }) =>
      `It says “${quotedText}”. The plan now has “${currentText.replace(/(\d) /g, '$1\u00a0')}”.`,
  );
  return (
    <Notice
      tone="check"
      icon={TriangleAlert}
      title="Your letter is out of date"
      message={lines.join('\n')}
    >
      <Row gap="xs" isWrapping>
        {figures.some((figure) => figure.isReplaceable) && (
          <Button
            label="Update it"
            isCompact
            style={styles.action}
            onPress={() =>
              updateJobPart(job.id, 'documents', () => ({ editedLetter: replaceStaleFigures(job) }))
            }
          />
        )}
        <Button
          label="Keep my wording"
          variant="plain"
          isCompact
          style={styles.action}
          onPress={() =>
            updateJobPart(job.id, 'documents', () => ({ editedLetter: dismissStaleFigures(job) }))
          }
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
