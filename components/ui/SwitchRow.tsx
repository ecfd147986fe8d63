import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { ListRow } from './ListRow';
import { Column, Row } from './Stack';
import { Switch } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  icon?: LucideIcon;
  detail?: string;
  /** Named after `detail`. The whole row beside the switch is its touch target. */
  action?: { label: string; onPress: () => void };
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ title, icon, detail, action, value, onChange }: Props): ReactElement {
  return (
    <Row gap="md">
      <Column isFlexible>
        {action ? (
          <Touchable
            aria-label={`${action.label} ${title}, ${detail}`}
            onPress={() => action.onPress()}
          >
            <ListRow
              title={title}
              icon={icon}
              detail={
                <Text variant="caption" color="textMuted">
                  {detail}&nbsp;·{' '}
                  <Text variant="captionStrong" color="primary">
                    {action.label}
                  </Text>
                </Text>
              }
            />
          </Touchable>
        ) : (
          // The switch is the control for screen readers and keyboards.
          <Pressable accessible={false} focusable={false} onPress={() => onChange(!value)}>
            <ListRow title={title} icon={icon} detail={detail} />
          </Pressable>
        )}
      </Column>
      <Switch accessibilityLabel={title} value={value} onChange={onChange} />
    </Row>
  );
}
