import { type EntitlementRequirement, meetsRequirement } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import type { AccountServices } from '../services/createAccountServices';
import { useServices } from './useServices';

/**
 * Returns a function that opens sign-in and the Paywall as needed. It resolves to the current services once
 * `requirement` is met, or to null when the user goes back. Sign-in replaces the services: use the resolved ones.
 */
export function useEntitlementGate(): (
  requirement: EntitlementRequirement,
) => Promise<AccountServices | null> {
  const navigation = useNavigation();
  const services = useServices();
  const servicesRef = useRef(services);
  useLayoutEffect(() => {
    servicesRef.current = services;
  }, [services]);

  return useCallback(
    async (requirement) => {
      const isEntitled = () => {
        const { database, dependencies } = servicesRef.current;
        return meetsRequirement(
          database.getTable('entitlements').getAll(),
          requirement,
          dependencies.clock.now(),
        );
      };
      const waitForFocus = () =>
        new Promise<void>((resolve) => {
          const unsubscribe = navigation.addListener('focus', () => {
            unsubscribe();
            resolve();
          });
        });

      if (!servicesRef.current.account) {
        navigation.navigate('SignIn');
        await waitForFocus();
        if (!servicesRef.current.account) return null;
      }
      if (!isEntitled()) {
        navigation.navigate('Paywall', requirement);
        await waitForFocus();
      }
      return isEntitled() ? servicesRef.current : null;
    },
    [navigation],
  );
}
