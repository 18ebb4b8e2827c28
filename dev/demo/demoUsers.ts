import type { Role } from '@cuemark/domain';

export const DEMO_USERS = {
  amelia: { displayName: 'Amelia Hart', role: 'admin', unit: null },
  marcus: { displayName: 'Marcus Reid', role: 'manager', unit: 'sales' },
  priya: { displayName: 'Priya Nair', role: 'member', unit: 'riverside' },
  tom: { displayName: 'Tom Okafor', role: 'member', unit: 'oldTown' },
} as const satisfies Record<string, { displayName: string; role: Role; unit: string | null }>;

export type DemoUserName = keyof typeof DEMO_USERS;
export const DEMO_USER_NAMES = Object.keys(DEMO_USERS) as DemoUserName[];

export interface DemoLogins {
  orgId: string;
  customTokenByUserName: Record<DemoUserName, string>;
}
