import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import type { SourceOffice } from '@/lib/api/types';
import { groupByState } from '@/lib/text/states';
import { SPACING } from '@/lib/theme/tokens';

const DATA_NAMES: Record<SourceOffice['dataKind'], string> = {
  parcels: 'Lot lines',
  buildings: 'Buildings',
  streets: 'Streets',
  other: 'Map data',
};

function OfficeRow({ office }: { office: SourceOffice }): ReactElement {
  const openUrl = useOpenUrl();
  const { officeName, area, dataKind, url, termsUrl } = office;
  const credit = office.credit === officeName ? null : office.credit;
  return (
    <View>
      <ListRow
        title={officeName}
        detail={`${DATA_NAMES[dataKind]} · ${area}`}
        isExternal
        onPress={() => openUrl(url)}
      />
      {(credit !== null || termsUrl !== null) && (
        <Column gap="sm" style={styles.terms}>
          {credit !== null && (
            <Text variant="caption" color="textMuted">
              {credit}
            </Text>
          )}
          {termsUrl !== null && (
            <TextLink
              label="Terms of use"
              accessibilityLabel={`Terms of use, ${officeName}`}
              isExternal
              onPress={() => openUrl(termsUrl)}
            />
          )}
        </Column>
      )}
    </View>
  );
}

export function OfficeList({ offices }: { offices: SourceOffice[] }): ReactElement {
  return (
    <>
      <Text color="textMuted">
        These offices’ public maps may be several feet off. They are not a survey.
      </Text>
      {groupByState(offices).map(({ stateName, items }) => (
        <Section key={stateName} title={stateName}>
          <ListCard>
            {items.map((office) => (
              <OfficeRow key={office.id} office={office} />
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  terms: { alignItems: 'flex-start', paddingBottom: SPACING.md },
});
