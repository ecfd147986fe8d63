import Landmark from 'lucide-react-native/icons/landmark';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import type { Job } from '@/lib/model/job';
import { getOfficePhoneUrl } from '@/lib/rules/summary';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

type Props = {
  steps: string[];
  /** The city whose permit office to offer, if the document goes to one. */
  city: Job['property']['city'];
  onClose: () => void;
};

export function NextStepsSheet({ steps, city, onClose }: Props): ReactElement {
  const styles = useStyles();
  const numberSize = SPACING.xl * Math.min(useWindowDimensions().fontScale, 2);
  const openUrl = useOpenUrl();
  const phoneUrl = city && getOfficePhoneUrl(city);
  const officeUrl = city?.permitOffice.url;
  return (
    <Sheet title="What’s next" onClose={onClose} onSave={onClose} saveLabel="Got it">
      <Column role="list" gap="md">
        {steps.map((step, index) => (
          <Row key={step} role="listitem" gap="md" style={styles.step}>
            <View style={[styles.number, { width: numberSize, height: numberSize }]}>
              <Text variant="captionStrong" color="primary">
                {index + 1}
              </Text>
            </View>
            <Text>{step}</Text>
          </Row>
        ))}
      </Column>
      {phoneUrl || officeUrl ? (
        <ListCard>
          {officeUrl && (
            <ListRow
              title={city?.permitOffice.name ?? 'Permit office'}
              detail={city?.permitOffice.address ?? undefined}
              icon={Landmark}
              isExternal
              onPress={() => openUrl(officeUrl)}
            />
          )}
          {phoneUrl && (
            <ListRow
              title={`Call ${city?.permitOffice.phone}`}
              icon={Phone}
              isExternal
              onPress={() => openUrl(phoneUrl)}
            />
          )}
        </ListCard>
      ) : null}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { alignItems: 'flex-start' },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
