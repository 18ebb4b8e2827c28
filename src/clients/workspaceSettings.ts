import {
  createStarterSkills,
  type FieldDef,
  type OrganizationChange,
  type PipelineStage,
  type Profile,
  type TemplateId,
  type VocabularyChange,
} from '@cuemark/domain';
import type { LocalDatabase, LocalTableDefinition } from '../storage';
import type { Clock } from '../types';
import { stageVocabularyChange, updateProfile, type Workspace } from '../workspaces';

/** Templates whose starter Skills this device has added, so that a deleted Skill does not return. */
const INITIALIZED_TEMPLATES: LocalTableDefinition<{ id: TemplateId }> = { name: 'initializedTemplates' };

/** The only writer of a workspace's template, currency, stages, custom fields and vocabulary. */
export interface WorkspaceSettings {
  selectTemplate(workspace: Workspace, templateId: TemplateId): Promise<void>;
  setCurrency(workspace: Workspace, currency: string): Promise<void>;
  /** The clients of an omitted stage show in another stage of their status. */
  setStages(workspace: Workspace, stages: PipelineStage[]): Promise<void>;
  /** Creates or replaces all of `fieldDefs` atomically. */
  saveFieldDefs(workspace: Workspace, fieldDefs: readonly FieldDef[]): Promise<void>;
  /** Records keep their values for the field. */
  removeFieldDef(workspace: Workspace, fieldDefId: string): Promise<void>;
  changeVocabulary(workspace: Workspace, change: VocabularyChange): Promise<void>;
}

interface SettingsWriter {
  updateSettings(changes: Partial<Pick<Profile, 'templateId' | 'currency' | 'stages'>>): Promise<void>;
  saveFieldDefs(fieldDefs: readonly FieldDef[]): Promise<void>;
  removeFieldDef(fieldDefId: string): Promise<void>;
  changeVocabulary(change: VocabularyChange): Promise<void>;
}

interface OrganizationWriter {
  applyChange(orgId: string, change: OrganizationChange): Promise<void>;
}

export function canEditWorkspaceSettings({ role }: Workspace): boolean {
  return role === null || role === 'admin';
}

function createPrivateWriter(database: LocalDatabase, clock: Clock): SettingsWriter {
  return {
    updateSettings: (changes) => updateProfile(database, clock, changes),
    saveFieldDefs: (fieldDefs) =>
      database.runTransaction((transaction) => {
        for (const fieldDef of fieldDefs) {
          if (database.getTable('fieldDefs').get(fieldDef.id))
            transaction.update('fieldDefs', fieldDef.id, fieldDef);
          else transaction.create('fieldDefs', fieldDef);
        }
      }),
    removeFieldDef: (fieldDefId) =>
      database.runTransaction((transaction) => transaction.remove('fieldDefs', fieldDefId)),
    changeVocabulary: (change) =>
      database.runTransaction((transaction) => stageVocabularyChange(database, transaction, clock, change)),
  };
}

function createServerWriter(organizations: OrganizationWriter, orgId: string): SettingsWriter {
  const applyChange = (change: OrganizationChange) => organizations.applyChange(orgId, change);
  return {
    updateSettings: (settings) => applyChange({ kind: 'update_settings', settings }),
    saveFieldDefs: (fieldDefs) => applyChange({ kind: 'save_field_defs', fieldDefs: [...fieldDefs] }),
    removeFieldDef: (fieldDefId) => applyChange({ kind: 'remove_field_def', fieldDefId }),
    changeVocabulary: (change) => applyChange({ kind: 'update_vocabulary', ...change }),
  };
}

function addStarterSkills(database: LocalDatabase, templateId: TemplateId, now: number): Promise<void> {
  return database.runTransaction((transaction) => {
    if (database.getLocalTable(INITIALIZED_TEMPLATES).get(templateId)) return;
    transaction.setLocal(INITIALIZED_TEMPLATES, { id: templateId });
    const skills = createStarterSkills(templateId, database.ownerId, now);
    // Another device of this account has added them.
    if (skills.some(({ id }) => database.getTable('skills').get(id))) return;
    const prompts = new Set(
      database
        .getTable('skills')
        .getAll()
        .map(({ prompt }) => prompt),
    );
    for (const skill of skills) if (!prompts.has(skill.prompt)) transaction.create('skills', skill);
  });
}

export function createWorkspaceSettings(
  database: LocalDatabase,
  clock: Clock,
  organizations: OrganizationWriter,
): WorkspaceSettings {
  function getWriter({ orgId }: Workspace): SettingsWriter {
    return orgId === null ? createPrivateWriter(database, clock) : createServerWriter(organizations, orgId);
  }

  return {
    async selectTemplate(workspace, templateId) {
      await getWriter(workspace).updateSettings({ templateId });
      await addStarterSkills(database, templateId, clock.now());
    },
    setCurrency: async (workspace, currency) => getWriter(workspace).updateSettings({ currency }),
    setStages: async (workspace, stages) => getWriter(workspace).updateSettings({ stages }),
    saveFieldDefs: async (workspace, fieldDefs) => getWriter(workspace).saveFieldDefs(fieldDefs),
    removeFieldDef: async (workspace, fieldDefId) => getWriter(workspace).removeFieldDef(fieldDefId),
    changeVocabulary: async (workspace, change) => getWriter(workspace).changeVocabulary(change),
  };
}
