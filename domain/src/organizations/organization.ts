import { z } from 'zod';
import { pipelineStagesSchema } from '../clients';
import {
  currencySchema,
  deriveId,
  idSchema,
  nameSchema,
  shortTextSchema,
  timestampSchema,
  timeZoneSchema,
} from '../common';
import { templateIdSchema } from '../fields';
import { vocabularySchema } from '../vocabulary';

export const DEFAULT_POOL_RELEASE_DAYS = 30;
export const DEFAULT_POOL_CLAIM_LIMIT = 20;
export const MAX_MEMBERSHIP_COUNT = 10;
export const MAX_UNIT_DEPTH = 5;

export const roleSchema = z.enum(['member', 'manager', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const minuteCapSchema = z.int().min(0).max(100_000);

export const organizationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  ownerId: idSchema,
  poolReleaseDays: z.int().min(1).max(3650),
  poolClaimLimit: z.int().min(1).max(10_000),
  keepWonClients: z.boolean(),
  /** The shared minutes that a member may use in a UTC month. Not in the membership, which rejoining resets. */
  minuteCapByUserId: z.record(idSchema, minuteCapSchema).optional(),
  templateId: templateIdSchema,
  currency: currencySchema,
  timeZone: timeZoneSchema,
  vocabulary: vocabularySchema.default([]),
  stages: pipelineStagesSchema.default([]),
  createdAt: timestampSchema,
});
export type Organization = z.infer<typeof organizationSchema>;

export const orgUnitSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  parentId: idSchema.nullable(),
  name: nameSchema,
  /** The root unit has depth 1. */
  depth: z.int().min(1).max(MAX_UNIT_DEPTH),
});
export type OrgUnit = z.infer<typeof orgUnitSchema>;

/** Stored at `memberships/{userId}`. `id` comes from `getMembershipId`, as one device holds several organisations. */
export const membershipSchema = z.object({
  id: idSchema,
  userId: idSchema,
  orgId: idSchema,
  unitId: idSchema,
  role: roleSchema,
  displayName: shortTextSchema,
  email: z.string(),
  /** Identifies, without revealing it, the profile's name at the time that `displayName` was set. */
  profileNameHash: idSchema.optional(),
});
export type Membership = z.infer<typeof membershipSchema>;

export function getProfileNameHash(userId: string, profileName: string): string {
  return deriveId('profileName', userId, profileName);
}

/** A name that was entered for one organisation stays until the user renames their profile. */
export function isDisplayNameOutdated(
  { userId, displayName, profileNameHash }: Membership,
  profileName: string,
): boolean {
  const knownHash = profileNameHash ?? getProfileNameHash(userId, displayName);
  return profileName !== '' && knownHash !== getProfileNameHash(userId, profileName);
}

export function getMembershipId(orgId: string, userId: string): string {
  return `${orgId}_${userId}`;
}

/** The user's own copy of a membership; `id` is the organisation's. It selects what the device replicates. */
export const organizationLinkSchema = z.object({ id: idSchema, unitId: idSchema, role: roleSchema });
export type OrganizationLink = z.infer<typeof organizationLinkSchema>;
