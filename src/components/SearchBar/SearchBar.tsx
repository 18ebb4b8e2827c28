import type { ComponentProps, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SearchField } from '../SearchField';
import { useStyles } from './SearchBar.styles';

/** A search field above a list. `children` precede the field. */
export function SearchBar({
  children,
  ...fieldProps
}: PropsWithChildren<ComponentProps<typeof SearchField>>) {
  return (
    <View style={useStyles().container}>
      {children}
      <SearchField {...fieldProps} />
    </View>
  );
}
