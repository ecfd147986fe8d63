import { openJobScreen } from '@/components/plan/editor';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { Row } from '@/components/ui/Stack';
import { getPlan } from '@/lib/model/job';
import { listNewSegments } from '@/lib/plan/segments';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { formatCount } from '@/lib/text/format';

import { fenceBackYard } from '../editor/commands';
import type { EditorProps } from '../editor/store';

export const NEXT_STEPS_HEIGHT = 48;

/** The screen's main buttons: the proposal on an empty plan, then Rules, Materials and Packet. */
export function NextSteps({ editor }: EditorProps): ReactElement {
  const { job } = editor;
  if (listNewSegments(getPlan(job)).length === 0) {
    return (
      <Button
        maxFontScale={OVERLAY_FONT_SCALE}
        label="Fence the back yard"
        icon={WandSparkles}
        onPress={() => fenceBackYard(editor)}
        style={styles.button}
      />
    );
  }
  const failCount = evaluateRules(job).filter((check) => check.verdict === 'fail').length;
  return (
    <Row gap="sm" isWrapping>
      {job.property.city && (
        <Button
          maxFontScale={OVERLAY_FONT_SCALE}
          label="Rules"
          accessibilityLabel={failCount > 0 ? `Rules, ${formatCount(failCount, 'fail')}` : 'Rules'}
          variant="secondary"
          badge={
            failCount > 0 && (
              <Chip label={String(failCount)} tone="fail" maxFontScale={OVERLAY_FONT_SCALE} />
            )
          }
          onPress={() => openJobScreen(editor, 'rules')}
          style={styles.button}
        />
      )}
      <Button
        maxFontScale={OVERLAY_FONT_SCALE}
        label="Materials"
        variant="secondary"
        onPress={() => openJobScreen(editor, 'materials')}
        style={styles.button}
      />
      <Button
        maxFontScale={OVERLAY_FONT_SCALE}
        label="Packet"
        onPress={() => openJobScreen(editor, 'packet')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '29%', minHeight: NEXT_STEPS_HEIGHT, paddingHorizontal: 6 },
});
