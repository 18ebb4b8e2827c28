import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text, Thumbnail, type IconComponent } from '../../components';
import { useStyles } from './SignInScreen.styles';

interface StepIntroductionProps extends PropsWithChildren {
  icon: IconComponent;
  title: string;
}

export function StepIntroduction({ icon, title, children }: StepIntroductionProps) {
  const styles = useStyles();
  return (
    <View style={styles.introduction}>
      <Thumbnail icon={icon} tone="accent" shape="circle" size={64} />
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {children}
      </Text>
    </View>
  );
}
