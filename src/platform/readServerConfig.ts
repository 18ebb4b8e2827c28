import Constants from 'expo-constants';
import type { ServerConfig } from '../types';

/** `extra.server` of app.config.ts; null when the build has no server. */
export function readServerConfig(): ServerConfig | null {
  const server = Constants.expoConfig?.extra?.server as Partial<ServerConfig> | undefined;
  return server?.apiKey && server.projectId ? { apiKey: server.apiKey, projectId: server.projectId } : null;
}
