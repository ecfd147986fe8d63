import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/lib/theme/tokens';

import type { ApplicantForm } from './useApplicantForm';

type Props = {
  form: ApplicantForm;
  name: 'owner.isAtSite';
  label: string;
  detail?: string;
};

export function SwitchField({ form, name, label, detail }: Props): ReactElement {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <View style={styles.row}>
      <SwitchRow title={label} detail={detail} value={value} onChange={onChange} />
    </View>
  );
}

// The card already spaces its children.
const styles = StyleSheet.create({ row: { marginVertical: -SPACING.sm } });
