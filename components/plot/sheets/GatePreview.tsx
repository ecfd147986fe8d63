import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { buildFenceGeometry } from '@/lib/drawing/fenceGeometry';
import { expandBounds, getBounds } from '@/lib/geometry/bounds';
import { getPlan, type Job, replacePlan } from '@/lib/model/job';
import type { Gate } from '@/lib/model/plan';
import { findSwingObstacle } from '@/lib/plan/gateSwing';
import { getEndName } from '@/lib/site/sideNames';
import { SPACING } from '@/lib/theme/tokens';

const MARGIN_FT = 2;

type Props = { job: Job; gate: Gate; onChangeHinge: (hingeEdge: Gate['hingeEdge']) => void };

/** The unsaved `gate` on its part of the plan. */
export function GatePreview({ job, gate, onChangeHinge }: Props): ReactElement {
  const plan = {
    ...getPlan(job),
    gates: [...getPlan(job).gates.filter(({ id }) => id !== gate.id), gate],
  };
  const geometry = buildFenceGeometry(plan)
    .flatMap(({ gates }) => gates)
    .find((candidate) => candidate.gate.id === gate.id);
  const points = geometry
    ? [geometry.start, geometry.end, ...geometry.arcs.flat()]
    : [gate.lastCenter];
  const flipHinge = (): void => onChangeHinge(gate.hingeEdge === 'start' ? 'end' : 'start');
  const hingeName =
    geometry &&
    getEndName(
      plan.site.lot,
      gate.hingeEdge === 'start' ? { start: geometry.end, end: geometry.start } : geometry,
    );
  const description =
    hingeName && gate.kind === 'single'
      ? `Gate with its hinges at the ${hingeName.toLowerCase()} end`
      : 'Gate preview';
  const obstacle = geometry && findSwingObstacle(plan.site, geometry.arcs);
  return (
    <>
      <Row gap="sm">
        <View style={styles.preview}>
          <PlanView
            job={replacePlan(job, plan)}
            focusBounds={expandBounds(getBounds(points), MARGIN_FT)}
            isCompact
            accessibilityLabel={description}
          />
        </View>
        {gate.kind === 'single' && (
          <Button
            label="Flip hinges"
            variant="secondary"
            maxFontScale={OVERLAY_FONT_SCALE}
            onPress={flipHinge}
            style={styles.action}
          />
        )}
      </Row>
      {obstacle && (
        <Notice
          tone="check"
          title={`This gate would hit the ${obstacle.kind}`}
          message="Swing it the other way, or move it."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, height: 124 },
  action: { paddingHorizontal: SPACING.sm },
});
