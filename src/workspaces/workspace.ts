import {
  completeStages,
  DEFAULT_POOL_RELEASE_DAYS,
  type Organization,
  type OrganizationLink,
  type PipelineStage,
  type Profile,
  type Role,
  type Scope,
  type TemplateId,
} from '@cuemark/domain';

/** A scope with the settings that its lists, forms and scores use. */
export interface Workspace extends Scope {
  name: string;
  /** Null in the private workspace. */
  role: Role | null;
  templateId: TemplateId;
  currency: string;
  timeZone: string;
  poolReleaseDays: number;
  /** In pipeline order, with at least one for each status. */
  stages: readonly PipelineStage[];
}

export function getPrivateWorkspace(
  userId: string,
  { templateId, currency, stages }: Profile,
  timeZone: string,
): Workspace {
  return {
    userId,
    orgId: null,
    name: 'Personal',
    role: null,
    templateId,
    currency,
    timeZone,
    poolReleaseDays: DEFAULT_POOL_RELEASE_DAYS,
    stages: completeStages(stages),
  };
}

export function getOrganizationWorkspace(
  userId: string,
  organization: Organization,
  { role }: OrganizationLink,
): Workspace {
  const { id, name, templateId, currency, timeZone, poolReleaseDays } = organization;
  const stages = completeStages(organization.stages);
  return { userId, orgId: id, name, role, templateId, currency, timeZone, poolReleaseDays, stages };
}
