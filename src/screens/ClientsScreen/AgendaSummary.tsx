import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SettingsItem } from '../../components';
import { useAgenda } from '../../hooks/useAgenda';
import { useStyles } from './ClientsScreen.styles';

/** One line for what is due. Renders nothing on a free day. */
export function AgendaSummary() {
  const styles = useStyles();
  const navigation = useNavigation();
  const counts = useAgenda({ isDueOnly: true }).map(
    ({ title, items }) => `${items.length} ${title.toLowerCase()}`,
  );
  if (counts.length === 0) return null;
  return (
    <View style={styles.agendaSummary}>
      <SettingsItem title="Due" value={counts.join(' · ')} onPress={() => navigation.navigate('Agenda')} />
    </View>
  );
}
