import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import { useServices } from '@/lib/services/context';
import { RADIUS } from '@/lib/theme/tokens';

import { GOOGLE_LINKS, LIMIT_STATEMENTS, PRIVACY_STATEMENTS } from './aboutContent';

export function AboutScreen(): ReactElement {
  const { privacyPolicyUrl } = useServices();
  const openUrl = useOpenUrl();
  const policyLinks = privacyPolicyUrl
    ? [{ title: 'Our privacy policy', url: privacyPolicyUrl }]
    : [];
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <Card>
        <Row gap="md">
          <Image aria-hidden source={require('@/assets/icon.png')} style={styles.icon} />
          <Column isFlexible>
            <Text role="heading" variant="title">
              Cornerpost
            </Text>
            <Text variant="caption" color="textMuted">
              Version {Constants.expoConfig?.version}
            </Text>
          </Column>
        </Row>
        <Text>
          Cornerpost is independent. It represents no city, county or state, and its packets are not
          government documents.
        </Text>
      </Card>
      <Section title="Know its limits">
        <ListCard>
          {LIMIT_STATEMENTS.map((statement) => (
            <ListRow key={statement.title} {...statement} />
          ))}
        </ListCard>
      </Section>
      <Section title="Privacy">
        <ListCard>
          {PRIVACY_STATEMENTS.map((statement) => (
            <ListRow key={statement.title} {...statement} />
          ))}
        </ListCard>
        <ListCard>
          {[...policyLinks, ...GOOGLE_LINKS].map(({ title, url }) => (
            <ListRow key={title} title={title} isExternal onPress={() => openUrl(url)} />
          ))}
        </ListCard>
      </Section>
      <Section title="Data credits">
        <ListCard>
          <ListRow
            title="Lot lines and buildings"
            detail="Public map offices"
            onPress={() => router.navigate('/sources')}
          />
          <ListRow
            title="Addresses and streets"
            detail="U.S. Census Bureau, which does not endorse this app"
          />
          <ListRow
            title="Fence rules"
            detail="Summarized by an AI model from the pages that each rule links to"
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ icon: { width: 60, height: 60, borderRadius: RADIUS.button } });
