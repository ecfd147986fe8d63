import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { hasContractor } from '@/lib/permit/contacts';

import { AddressFields, ContactFields } from './ContactFields';
import { SwitchField } from './SwitchField';
import type { SectionProps } from './useApplicantForm';

export function OwnerSection({ job, form, hasPermitForm }: SectionProps): ReactElement {
  return (
    <Section title="Property owner">
      <Card>
        <ContactFields form={form} role="owner" isLast={!hasPermitForm && !hasContractor(job)} />
        {hasPermitForm && (
          <SwitchField
            form={form}
            name="owner.isAtSite"
            label="Lives at the site"
            detail={job.property.addressText || 'This job has no address yet'}
          />
        )}
        {hasPermitForm && !job.people.owner.isAtSite && <AddressFields form={form} role="owner" />}
      </Card>
    </Section>
  );
}
