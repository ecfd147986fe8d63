import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import {
  describePermitRequirement,
  getOfficePhoneUrl,
  isSurveyRequested,
} from '@/lib/rules/summary';
import { joinUnits } from '@/lib/text/joinUnits';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { BulletList } from './BulletList';
import { Disclosure } from './Disclosure';
import { SourceLink } from './RuleLinks';

type Props = { city: City };

function OfficeContacts({ city }: Props): ReactElement | null {
  const { name, phone, url } = city.permitOffice;
  const phoneUrl = getOfficePhoneUrl(city);
  if (phoneUrl === null && url === null) return null;
  const topic = name ?? 'Permit office';
  return (
    <Row gap="xl" isWrapping>
      {phoneUrl !== null && (
        <SourceLink link={{ label: `Call ${phone}`, url: phoneUrl }} topic={topic} />
      )}
      {url !== null && <SourceLink link={{ label: 'Website', url }} topic={topic} />}
    </Row>
  );
}

/** Whether a permit is needed, what the office asks for, and how to reach it. */
export function PermitCard({ job, city }: Props & { job: Job }): ReactElement {
  const styles = useStyles();
  const { permitOffice, permitNote, submittals } = city;
  const addressText = [permitOffice.name, permitOffice.address].filter(Boolean).join(' · ');
  const address = addressText !== '' && (
    <Text variant="caption" color="textMuted">
      {addressText}
    </Text>
  );
  return (
    <ListCard>
      <Column gap="sm" style={styles.section}>
        <Text variant="label">{describePermitRequirement(job)}</Text>
        {permitNote !== null && (
          <Text variant="caption" color="textMuted">
            {joinUnits(permitNote)}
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
        {submittals.length === 0 && address}
        <OfficeContacts city={city} />
      </Column>
      {submittals.length > 0 && (
        <Disclosure title={`What the office asks for (${submittals.length})`}>
          <BulletList items={submittals} />
          {address}
        </Disclosure>
      )}
    </ListCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { paddingVertical: SPACING.md },
  survey: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.checkContainer,
  },
}));
