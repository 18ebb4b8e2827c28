import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import type { AccountServices } from '../services/createAccountServices';
import { useServices } from './useServices';

/**
 * Returns a function that, unless `isSatisfied`, calls `openScreen` and waits for the user to come back. It
 * resolves to the current services once `isSatisfied`, and otherwise to null.
 */
export function useNavigationGate() {
  const navigation = useNavigation();
  const services = useServices();
  const servicesRef = useRef(services);
  useLayoutEffect(() => {
    servicesRef.current = services;
  }, [services]);

  return async (
    isSatisfied: (services: AccountServices) => boolean,
    openScreen: () => void,
  ): Promise<AccountServices | null> => {
    if (!isSatisfied(servicesRef.current)) {
      await new Promise<void>((resolve) => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve();
        });
        openScreen();
      });
    }
    return isSatisfied(servicesRef.current) ? servicesRef.current : null;
  };
}
