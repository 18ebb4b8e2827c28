import type { PermissionResponse } from 'expo';
import type { SystemPermission } from '../types';

export function toSystemPermission({ granted, canAskAgain }: PermissionResponse): SystemPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
