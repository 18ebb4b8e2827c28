import type { Client } from '@cuemark/domain';
import type { ClientBrief } from '../../hooks/useClientBrief';
import type { Workspace } from '../../workspaces';

export interface ClientSectionProps {
  client: Client;
  /** The client's workspace, which need not be the selected one. */
  workspace: Workspace;
}

export interface BriefSectionProps extends ClientSectionProps {
  brief: ClientBrief;
}
