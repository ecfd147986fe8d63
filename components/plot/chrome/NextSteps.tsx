import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { listNewSegments } from '@/lib/plan/segments';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { formatCount } from '@/lib/text/format';

import { fenceBackYard, openJobScreen } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { OVERLAY_FONT_SCALE } from './FloatingSurface';

/** The screen's main buttons: the proposal on an empty plan, then Rules, Materials and Packet. */
export function NextSteps({ editor }: EditorProps): ReactElement {
  const { job } = editor;
  if (listNewSegments(job.plan).length === 0) {
    return (
      <Column gap="sm">
        <Button
          label="Fence the back yard"
          icon={WandSparkles}
          onPress={() => fenceBackYard(editor)}
        />
        <Text
          variant="caption"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
        >
          {job.city ? 'Rules, Materials' : 'Materials'} and Packet need at least two posts.
        </Text>
      </Column>
    );
  }
  const failCount = evaluateRules(job).filter((check) => check.verdict === 'fail').length;
  return (
    <Row gap="sm" isWrapping>
      {job.city && (
        <Button
          label="Rules"
          accessibilityLabel={failCount > 0 ? `Rules, ${formatCount(failCount, 'fail')}` : 'Rules'}
          variant="secondary"
          badge={failCount > 0 && <Chip label={String(failCount)} tone="fail" />}
          onPress={() => openJobScreen(editor, 'rules')}
          style={styles.button}
        />
      )}
      <Button
        label="Materials"
        variant="secondary"
        onPress={() => openJobScreen(editor, 'materials')}
        style={styles.button}
      />
      <Button
        label="Packet"
        onPress={() => openJobScreen(editor, 'packet')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '29%', paddingHorizontal: 8 },
});
