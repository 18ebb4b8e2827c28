import { View } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import { useStyles } from './SectionHeading.styles';

interface SectionHeadingProps {
  title: string;
  action?: ButtonProps;
}

export function SectionHeading({ title, action }: SectionHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="sectionHeading" color="textTertiary" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" size="small" {...action} style={styles.action} />}
    </View>
  );
}
