import { type EntitlementRequirement, findPayer } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { readPayers } from '../billing';
import type { AccountServices } from '../services/createAccountServices';
import { getServerTime } from '../sync';
import { useNavigationGate } from './useNavigationGate';
import { useSignInGate } from './useSignInGate';

/**
 * Returns a function that opens sign-in and the Paywall as needed. It resolves to the current services once
 * `requirement` is met, or to null when the user goes back. Sign-in replaces the services: use the resolved ones.
 * With an `orgId`, that organisation's shared minutes count too.
 */
export function useEntitlementGate(): (
  requirement: EntitlementRequirement & { orgId?: string | null },
) => Promise<AccountServices | null> {
  const navigation = useNavigation();
  const requireAccount = useSignInGate();
  const passGate = useNavigationGate();
  return async (requirement) =>
    (await requireAccount()) &&
    passGate(
      ({ database, dependencies }) => {
        const now = getServerTime(database, dependencies.clock);
        return (
          findPayer(readPayers(database, requirement.orgId ?? null, now), requirement, now) !== undefined
        );
      },
      () => navigation.navigate('Paywall', requirement),
    );
}
