import { useNavigation } from '@react-navigation/native';
import type { AccountServices } from '../services/createAccountServices';
import { useNavigationGate } from './useNavigationGate';

/** Returns a function that opens sign-in as needed and resolves to the account's services, or to null. */
export function useSignInGate(): () => Promise<AccountServices | null> {
  const navigation = useNavigation();
  const passGate = useNavigationGate();
  return () =>
    passGate(
      ({ account }) => account !== null,
      () => navigation.navigate('SignIn'),
    );
}
