import { type EntitlementRequirement, meetsRequirement } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { AccountServices } from '../services/createAccountServices';
import { getServerTime } from '../sync';
import { useNavigationGate } from './useNavigationGate';
import { useSignInGate } from './useSignInGate';

/**
 * Returns a function that opens sign-in and the Paywall as needed. It resolves to the current services once
 * `requirement` is met, or to null when the user goes back. Sign-in replaces the services: use the resolved ones.
 */
export function useEntitlementGate(): (
  requirement: EntitlementRequirement,
) => Promise<AccountServices | null> {
  const navigation = useNavigation();
  const requireAccount = useSignInGate();
  const passGate = useNavigationGate();
  return async (requirement) =>
    (await requireAccount()) &&
    passGate(
      ({ database, dependencies }) =>
        meetsRequirement(
          database.getTable('entitlements').getAll(),
          requirement,
          getServerTime(database, dependencies.clock),
        ),
      () => navigation.navigate('Paywall', requirement),
    );
}
