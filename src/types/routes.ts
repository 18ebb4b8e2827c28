import type { FollowUp } from '@cuemark/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Notes: undefined;
  Clients: undefined;
  Products: undefined;
  /** An id limits questions to that record ("Ask about this"). */
  Assistant: { noteId?: string; clientId?: string } | undefined;
  Me: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Welcome: undefined;
  SignIn: undefined;
  Storage: undefined;
  Recovery: undefined;
  BusinessCard: undefined;
  Legal: { page: 'privacy' | 'terms' | 'licenses' };
  Sync: undefined;
  Conflicts: { recordId?: string } | undefined;

  /** `taskId` is an appointment, which supplies the client, the product and the title. */
  Recorder: { clientId?: string; taskId?: string } | undefined;
  Devices: undefined;

  /** With `startMs`, the note opens at that offset and plays. */
  NoteDetail: { noteId: string; startMs?: number };
  NoteEditor: { noteId?: string } | undefined;
  Attachment: { attachmentId: string; pageNumber?: number };
  Trash: undefined;

  /** With `orgId`, that organisation's minutes count, and its admin can buy for it. */
  Paywall: { feature?: 'ai' | 'comic'; requiredMinutes?: number; orgId?: string | null } | undefined;
  /** With `orgId`, that organisation's shared minutes. */
  Usage: { orgId?: string } | undefined;

  MindMap: { noteId: string };
  Comic: { noteId: string };
  NoteSkills: { noteId: string };
  Translation: { noteId: string };
  Skills: undefined;
  Vocabulary: undefined;
  SkillForm: { skillId?: string } | undefined;

  ClientDetail: { clientId: string };
  /** `noteId` is linked to the new client. */
  ClientForm: { clientId?: string; noteId?: string } | undefined;
  FollowUpForm: { clientId: string; kind?: FollowUp['kind'] };
  SendFollowUp: { clientId: string };
  Agenda: undefined;
  Pipeline: undefined;
  PipelineStages: undefined;
  TaskForm: { taskId?: string; clientId?: string } | undefined;
  ProductDetail: { productId: string };
  ProductForm: { productId?: string } | undefined;
  FindMatches: ({ clientId: string } | { productId: string }) & { mode: 'matches' | 'find' };
  Templates: undefined;
  FieldForm: { scope: 'client' | 'product'; fieldDefId?: string };
  CsvImport: { scope: 'client' | 'product' };

  Organizations: undefined;
  CreateOrganization: undefined;
  JoinOrganization: { inviteCode?: string } | undefined;
  OrganizationAdmin: undefined;
  AssignClients: undefined;
  Dashboard: undefined;
  MemberWeek: { memberId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's documented way to type useNavigation
    interface RootParamList extends StackParamList {}
  }
}
