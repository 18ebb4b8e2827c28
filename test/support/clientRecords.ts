import {
  type Client,
  CLIENT_SERVER_FIELDS,
  createId,
  createWorkspaceRecord,
  DEFAULT_STAGES,
  type FollowUp,
  getValueMask,
  LOCAL_OWNER_ID,
  type Product,
} from '@cuemark/domain';
import type { Workspace } from '../../src/workspaces';

/** A Thursday. */
export const TEST_NOW = Date.UTC(2027, 0, 7, 12);

export const TEST_WORKSPACE: Workspace = {
  userId: LOCAL_OWNER_ID,
  orgId: null,
  name: 'Personal',
  role: null,
  templateId: 'real_estate',
  currency: 'USD',
  timeZone: 'UTC',
  poolReleaseDays: 30,
  stages: DEFAULT_STAGES,
};

export const maskTestValues = getValueMask([], TEST_WORKSPACE);

export function createTestClient(fields: Partial<Client> = {}, workspace = TEST_WORKSPACE): Client {
  return {
    ...createWorkspaceRecord(createId(), workspace, TEST_NOW),
    ...CLIENT_SERVER_FIELDS,
    name: 'Maya Chen',
    phone: null,
    email: null,
    otherPhones: [],
    otherEmails: [],
    company: null,
    notes: '',
    status: 'lead',
    stageId: null,
    dealValue: null,
    expectedCloseDate: null,
    closedOn: null,
    closeReason: null,
    dealHistory: [],
    needs: '',
    preferredAreas: [],
    budgetMin: null,
    budgetMax: null,
    customFields: {},
    nextFollowUpAt: null,
    nextFollowUpTime: null,
    productStates: {},
    templateId: workspace.templateId,
    ...fields,
  };
}

export function createTestProduct(fields: Partial<Product> = {}, workspace = TEST_WORKSPACE): Product {
  return {
    ...createWorkspaceRecord(createId(), workspace, TEST_NOW),
    name: '12 Mill Lane',
    category: '',
    area: null,
    price: null,
    availability: 'available',
    attributes: {},
    description: '',
    notes: '',
    templateId: workspace.templateId,
    ...fields,
  };
}

export function createTestFollowUp(fields: Partial<FollowUp> = {}, workspace = TEST_WORKSPACE): FollowUp {
  return {
    ...createWorkspaceRecord(createId(), workspace, TEST_NOW),
    clientId: 'client',
    authorId: workspace.userId,
    noteId: null,
    kind: 'call',
    outcome: 'replied',
    summary: '',
    at: TEST_NOW,
    nextAt: null,
    replacedDate: null,
    ...fields,
  };
}
