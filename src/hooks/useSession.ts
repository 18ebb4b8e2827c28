import { createContext, useContext } from 'react';
import type { Session } from '../services/session';

type SessionActions = Pick<Session, 'signIn' | 'signOut' | 'deleteAccount' | 'erasureNotice'>;

export const SessionContext = createContext<SessionActions | null>(null);

/** The actions that change the account. The current account is `useServices().account`. */
export function useSession(): SessionActions {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}
