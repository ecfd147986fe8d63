import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import type { City } from '@/lib/model/city';
import { getOfficePhoneUrl } from '@/lib/rules/summary';
import type { RuleCheck, RuleLink } from '@/lib/rules/types';

/** A longer section name is shown only with the rule's text. */
const MAX_INLINE_SECTION_LENGTH = 16;

/** `topic` tells links with the same label apart for a screen reader. */
export function SourceLink({
  link,
  topic,
  suffix,
}: {
  link: RuleLink;
  topic: string;
  suffix?: string | null;
}): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <TextLink
      label={suffix ? `${link.label} · ${suffix}` : link.label}
      accessibilityLabel={`${link.label}: ${topic}`}
      isExternal
      onPress={() => openUrl(link.url)}
    />
  );
}

/** The most direct way on file to reach the permit office. */
export function OfficeButton({ city, style }: { city: City; style?: ViewStyle }): ReactElement {
  const openUrl = useOpenUrl();
  const phoneUrl = getOfficePhoneUrl(city);
  const { phone, url } = city.permitOffice;
  return (
    <Button
      label={phoneUrl ? String(phone) : 'Open city site'}
      accessibilityLabel={phoneUrl ? `Call ${phone}` : 'Open the permit office’s site'}
      variant="secondary"
      icon={phoneUrl ? Phone : ArrowUpRight}
      isCompact
      style={style}
      onPress={() => openUrl(phoneUrl ?? url ?? city.codeUrl)}
    />
  );
}

/** A row's source and its place on the plan. */
export function CheckLinks({
  jobId,
  check,
}: {
  jobId: string;
  check: RuleCheck;
}): ReactElement | null {
  const { id, title, link, section, highlights } = check;
  if (!link && highlights.length === 0) return null;
  const hasShortSection = section !== null && section.length <= MAX_INLINE_SECTION_LENGTH;
  return (
    <Row gap="xl" isWrapping>
      {link && <SourceLink link={link} topic={title} suffix={hasShortSection ? section : null} />}
      {highlights.length > 0 && (
        <TextLink
          label="Show on plan"
          accessibilityLabel={`Show on plan: ${title}`}
          onPress={() => router.dismissTo(getJobHref(jobId, 'plot', { checkId: id }))}
        />
      )}
    </Row>
  );
}
