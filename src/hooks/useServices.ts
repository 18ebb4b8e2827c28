import { createContext, useContext } from 'react';
import type { AccountServices } from '../services/createAccountServices';

export const ServicesContext = createContext<AccountServices | null>(null);

/** The current account's services. The object is replaced at sign-in and sign-out. */
export function useServices(): AccountServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
