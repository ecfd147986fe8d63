import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import LandPlot from 'lucide-react-native/icons/land-plot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useMemo } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Job } from '@/lib/model/job';
import { computeFix } from '@/lib/rules/fixes/computeFix';
import type { RuleCheck } from '@/lib/rules/types';

import { applyFix } from './ruleActions';

const SITE_INPUT_BUTTONS = {
  lot: { label: 'Add your lot', icon: LandPlot },
  lotLineRoles: { label: 'Mark your lot’s sides', icon: LandPlot },
  house: { label: 'Add your house', icon: House },
};

const STREET_SIDE_ADVICE =
  'Or move the fence back in line with your house, where the side and rear limit applies.';

const BUTTON_PROPS = {
  variant: 'secondary',
  isCompact: true,
  style: { flexGrow: 1, maxWidth: '100%' },
} as const;

/** The actions that fix, complete or show the part of the plan that `check` concerns. */
export function PlanActions({ job, check }: { job: Job; check: RuleCheck }): ReactElement | null {
  const fix = useMemo(() => computeFix(job, check), [job, check]);
  const hasHighlights = check.highlights.length > 0;
  if (!hasHighlights && !check.missingSiteInput) return null;

  const openPlot = (params: Record<string, string>): void =>
    router.dismissTo(getJobHref(job.id, 'plot', params));
  return (
    <>
      <Row gap="sm" isWrapping>
        {fix && (
          <Button
            {...BUTTON_PROPS}
            label={fix.label}
            icon={WandSparkles}
            onPress={() => applyFix(job.id, fix)}
          />
        )}
        {check.missingSiteInput && (
          <Button
            {...BUTTON_PROPS}
            {...SITE_INPUT_BUTTONS[check.missingSiteInput]}
            onPress={() => router.navigate(getJobHref(job.id, 'lot'))}
          />
        )}
        {hasHighlights && (
          <Button
            {...BUTTON_PROPS}
            label="Show on plan"
            accessibilityLabel={`Show on plan: ${check.title}`}
            icon={LocateFixed}
            onPress={() => openPlot({ checkId: check.id })}
          />
        )}
      </Row>
      {check.fix?.kind === 'lower' && check.fix.zone === 'street_side' && (
        <Text variant="caption" color="textMuted">
          {STREET_SIDE_ADVICE}
        </Text>
      )}
    </>
  );
}
