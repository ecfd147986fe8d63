import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { BUILD_STEPS, type BuildStep } from '@/lib/packet/buildDocument';
import { useColors } from '@/lib/theme/hooks';

const STEP_LABELS: Record<BuildStep, string> = {
  drawing: 'Drawing your plan',
  printing: 'Laying out the pages',
  assembling: 'Numbering the pages',
  saving: 'Saving the PDF',
};

const ICON_SIZE = 20;

export function BuildProgress({ step }: { step: BuildStep }): ReactElement {
  const colors = useColors();
  const currentIndex = BUILD_STEPS.indexOf(step);
  return (
    <EmptyState icon={FileText} title="Building your PDF" message="This takes a few seconds.">
      <Card
        accessible
        role="progressbar"
        aria-label={STEP_LABELS[step]}
        aria-valuemin={0}
        aria-valuemax={BUILD_STEPS.length}
        aria-valuenow={currentIndex}
      >
        {BUILD_STEPS.map((name, index) => (
          <Row key={name} gap="md">
            {index < currentIndex && <CircleCheck size={ICON_SIZE} color={colors.primary} />}
            {index === currentIndex && (
              <ActivityIndicator color={colors.primary} style={styles.spinner} />
            )}
            {index > currentIndex && <Circle size={ICON_SIZE} color={colors.outline} />}
            <Text variant="item" color={index > currentIndex ? 'textMuted' : 'text'}>
              {STEP_LABELS[name]}
            </Text>
          </Row>
        ))}
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { width: ICON_SIZE, height: ICON_SIZE } });
