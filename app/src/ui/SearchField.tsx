import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';

export function SearchField(props: FieldProps): ReactNode {
  return (
    <Field
      hideLabel
      glyph={Search}
      placeholder={props.label}
      inputMode="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      maxLength={100}
      {...props}
    />
  );
}
