import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

type Props = { choices: { label: string; onPress: () => void }[]; children: ReactNode };

/** A tinted card that asks for one of `choices`. None of them is the screen's primary button. */
export function PromptCard({ choices, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.card}>
      <Column gap="xs">{children}</Column>
      <Row gap="sm" isWrapping>
        {choices.map((choice) => (
          <Button key={choice.label} {...choice} variant="plain" isCompact style={styles.choice} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
  choice: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', backgroundColor: colors.surface },
}));
