import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { City } from '@/lib/rules/citySchema';
import {
  describePermitRequirement,
  getOfficePhoneUrl,
  isSurveyRequested,
} from '@/lib/rules/summary';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { BulletList } from './BulletList';
import { Disclosure } from './Disclosure';
import { SourceLink } from './RuleLinks';

/** Whether a permit is needed, what the office asks for, and how to reach it. */
export function PermitCard({ city }: { city: City }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { permitOffice, permitNote, submittals } = city;
  const officeName = permitOffice.name ?? 'Permit office';
  const officeText = [permitOffice.name, permitOffice.address].filter(Boolean).join(' · ');
  const phoneUrl = getOfficePhoneUrl(city);
  return (
    <ListCard>
      <Column gap="sm" style={styles.section}>
        <Row gap="sm">
          <Stamp size={20} color={colors.primary} />
          <Text role="heading" variant="label">
            {describePermitRequirement(city)}
          </Text>
        </Row>
        {permitNote !== null && (
          <Text variant="caption" color="textMuted">
            {permitNote}
          </Text>
        )}
        {isSurveyRequested(city) && (
          <View style={styles.survey}>
            <Text variant="caption" color="check">
              <Text variant="captionStrong" color="check">
                A survey is on this office’s list.
              </Text>{' '}
              Your Cornerpost plan isn’t one.
            </Text>
          </View>
        )}
      </Column>
      {submittals.length > 0 && (
        <Disclosure title={`What the office asks for (${submittals.length})`}>
          <BulletList items={submittals} />
        </Disclosure>
      )}
      {Object.values(permitOffice).some(Boolean) && (
        <Column gap="sm" style={styles.section}>
          {officeText !== '' && (
            <Text variant="caption" color="textMuted">
              {officeText}
            </Text>
          )}
          {(phoneUrl !== null || permitOffice.url !== null) && (
            <Row gap="xl" isWrapping>
              {phoneUrl !== null && (
                <SourceLink
                  link={{ label: `Call ${permitOffice.phone}`, url: phoneUrl }}
                  topic={officeName}
                />
              )}
              {permitOffice.url !== null && (
                <SourceLink link={{ label: 'Website', url: permitOffice.url }} topic={officeName} />
              )}
            </Row>
          )}
        </Column>
      )}
    </ListCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { paddingVertical: 14 },
  survey: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.checkContainer,
  },
}));
