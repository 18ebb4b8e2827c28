import { useIsFocused, useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { MinorEmptyState } from '../EmptyState';
import { Header } from '../Header';
import { Screen } from '../Screen';

/** Shown in place of a screen whose record is not on this device. */
export function UnavailableScreen({ noun }: { noun: string }) {
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  // After the user's own deletion, the screen stays visible during its exit transition.
  if (!useIsFocused()) return <Screen />;
  return (
    <Screen header={<Header title="Not available" onBack={goBack} />}>
      <MinorEmptyState
        icon={SearchX}
        message={`This ${noun} was deleted, or you no longer have access.`}
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
