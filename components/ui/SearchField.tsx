import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { Field } from './Field';

type Props = { label: string; value: string; onChange: (query: string) => void };

export function SearchField({ label, value, onChange }: Props): ReactElement {
  return (
    <Field
      label={label}
      placeholder={label}
      isLabelHidden
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
    />
  );
}
