import type { CallableContract } from '@cuemark/domain';
import type { z } from 'zod';
import type { RemoteStore } from './remoteStore';
import type { Unsubscribe } from './system';

export interface Account {
  userId: string;
  email: string;
}

/** Failures are `AppError`s; an unreachable or slow server gives `sign_in_unavailable`. */
export interface AuthClient {
  requestCode(email: string): Promise<{ codeLength: number }>;
  verifyCode(email: string, code: string): Promise<Account>;
  signOut(): Promise<void>;
  /** Reports the restored account, then each change. The first call can wait for the network. */
  subscribe(listener: (account: Account | null) => void): Unsubscribe;
}

/** Failures are `AppError`s; a lost connection or a timeout gives `network_unavailable`. */
export interface FunctionsClient {
  call<Input extends z.ZodType, Output extends z.ZodType>(
    contract: CallableContract<Input, Output>,
    input: z.input<Input>,
    /** `onChunk` receives what the function streams before its result. */
    options?: { onChunk?: (chunk: unknown) => void },
  ): Promise<z.output<Output>>;
}

/** The server as one user. Rejects with `unauthenticated` once another user is signed in. */
export interface ServerConnection {
  functions: FunctionsClient;
  documents: RemoteStore;
}

export interface Backend {
  auth: AuthClient;
  /** For the callables that need no account. */
  publicFunctions: FunctionsClient;
  connect(userId: string): ServerConnection;
  /** Calls `onDeleted` once the server confirms that it has deleted `userId`. Needs no sign-in. */
  watchAccountDeletion(userId: string, onDeleted: () => void): Unsubscribe;
  /** Reports the server's time at sign-in, and about hourly while the user is online. */
  watchServerTime(onTime: (timestamp: number) => void): Unsubscribe;
}

/** Identifies the Firebase project. */
export interface ServerConfig {
  apiKey: string;
  projectId: string;
}
