import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { isSelfBuilt } from '@/lib/permit/contacts';

import { AddressField, ContactFields } from './ContactFields';
import { SwitchField } from './SwitchField';
import type { SectionProps } from './useApplicantForm';

export function OwnerSection({ job, form, hasPermitForm }: SectionProps): ReactElement {
  return (
    <Section title="Property owner">
      <Card>
        <ContactFields form={form} role="owner" isLast={!hasPermitForm && isSelfBuilt(job)} />
        {hasPermitForm && (
          <SwitchField
            form={form}
            name="owner.isAtSite"
            label="Same as the site address"
            detail={job.property.addressText || 'This job has no address yet'}
          />
        )}
        {hasPermitForm && !job.people.owner.isAtSite && <AddressField form={form} role="owner" />}
      </Card>
    </Section>
  );
}
