import type { ReactElement } from 'react';

import { TextLink } from '@/components/ui/TextLink';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import type { City } from '@/lib/model/city';
import { getOfficePhoneUrl } from '@/lib/rules/summary';
import type { RuleLink } from '@/lib/rules/types';

/** `topic` tells links with the same label apart for a screen reader. */
export function SourceLink({ link, topic }: { link: RuleLink; topic: string }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <TextLink
      label={link.label}
      accessibilityLabel={`${link.label}: ${topic}`}
      isExternal
      onPress={() => openUrl(link.url)}
    />
  );
}

/** The most direct way on file to reach the permit office. */
export function OfficeLink({ city, topic }: { city: City; topic: string }): ReactElement {
  const phoneUrl = getOfficePhoneUrl(city);
  const link = phoneUrl
    ? { label: 'Call city', url: phoneUrl }
    : { label: 'City site', url: city.permitOffice.url ?? city.codeUrl };
  return <SourceLink link={link} topic={topic} />;
}
