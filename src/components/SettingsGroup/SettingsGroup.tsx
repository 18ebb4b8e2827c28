import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { ButtonProps } from '../Button';
import { SectionHeading } from '../SectionHeading';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useStyles } from './SettingsGroup.styles';

interface SettingsGroupProps extends PropsWithChildren {
  title?: string;
  action?: ButtonProps;
  footnote?: string;
}

export function SettingsGroup({ title, action, footnote, children }: SettingsGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack gap="sm">
      {title ? <SectionHeading title={title} action={action} /> : null}
      {rows.length > 0 && (
        <View style={styles.group}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.divider} />}
              {row}
            </Fragment>
          ))}
        </View>
      )}
      {footnote ? (
        <Text variant="supporting" color="textTertiary" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </Stack>
  );
}
