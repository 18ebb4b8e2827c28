import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from '../types';

/** Links only open screens; none performs an action without a tap. */
export const linkingConfig: LinkingOptions<StackParamList>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Notes: 'notes', Clients: 'clients', Products: 'products', Assistant: 'assistant', Me: 'me' },
    },
    Welcome: 'welcome',
    SignIn: 'sign-in',
    Storage: 'storage',
    BusinessCard: 'business-card',
    Legal: 'legal/:page(privacy|terms|licenses)',
    Sync: 'sync',
    Recorder: 'recorder',
    Devices: 'devices',
    NoteDetail: { path: 'notes/:noteId', parse: { startMs: Number } },
    NoteEditor: 'note-editor/:noteId?',
    Attachment: { path: 'attachments/:attachmentId', parse: { pageNumber: Number } },
    Trash: 'trash',
    Paywall: { path: 'plans', parse: { requiredMinutes: Number } },
    Usage: 'usage',
    MindMap: 'notes/:noteId/mind-map',
    Comic: 'notes/:noteId/comic',
    NoteSkills: 'notes/:noteId/skills',
    Skills: 'skills',
    SkillForm: 'skill-form/:skillId?',
    ClientDetail: 'clients/:clientId',
    ClientForm: 'client-form/:clientId?',
    FollowUpForm: 'clients/:clientId/follow-up',
    ProductDetail: 'products/:productId',
    ProductForm: 'product-form/:productId?',
    FindMatches: 'find',
    Templates: 'templates',
    FieldForm: 'field-form/:scope(client|product)/:fieldDefId?',
    CsvImport: 'csv-import/:scope(client|product)',
    Organizations: 'organizations',
    JoinOrganization: 'join/:inviteCode?',
    OrganizationAdmin: 'organization-admin',
    Dashboard: 'dashboard',
  },
};
