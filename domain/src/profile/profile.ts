import { z } from 'zod';
import { pipelineStagesSchema } from '../clients';
import {
  createWorkspaceRecord,
  currencySchema,
  idSchema,
  shortTextSchema,
  workspaceRecordSchema,
} from '../common';
import { templateIdSchema } from '../fields';
import { vocabularySchema } from '../vocabulary';

/** Id of the single record in `profiles`, which is the `users/{uid}` document. */
export const PROFILE_ID = 'profile';

const businessCardSchema = z.object({
  name: shortTextSchema,
  title: shortTextSchema,
  company: shortTextSchema,
  phone: shortTextSchema,
  email: shortTextSchema,
  photoAttachmentId: idSchema.nullable(),
});

export const profileSchema = workspaceRecordSchema.extend({
  displayName: shortTextSchema,
  businessCard: businessCardSchema,
  /** Settings of the private workspace. */
  templateId: templateIdSchema,
  currency: currencySchema,
  vocabulary: vocabularySchema.default([]),
  stages: pipelineStagesSchema.default([]),
});
export type Profile = z.infer<typeof profileSchema>;

export const PROFILE_DEFAULTS = {
  displayName: '',
  businessCard: { name: '', title: '', company: '', phone: '', email: '', photoAttachmentId: null },
  templateId: 'general',
  currency: 'USD',
  vocabulary: [],
  stages: [],
} satisfies Partial<Profile>;

export function createProfile(userId: string, now: number): Profile {
  return { ...createWorkspaceRecord(PROFILE_ID, { userId, orgId: null }, now), ...PROFILE_DEFAULTS };
}
