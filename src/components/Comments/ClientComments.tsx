import { type Client, isResponsibleForClient } from '@cuemark/domain';
import { useState } from 'react';
import { useRecordsBy } from '../../hooks/useRecords';
import { CommentGroup } from './CommentGroup';
import { CommentSheet } from './CommentSheet';

/** Renders nothing for a private client. */
export function ClientComments({ client }: { client: Client }) {
  const { id: clientId, orgId } = client;
  const comments = useRecordsBy('clientComments', 'clientId', clientId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (orgId === null) return null;
  return (
    <>
      <CommentGroup
        subjectId={clientId}
        comments={comments}
        emptyMessage="Ask or nudge a colleague. A comment doesn't count as a follow-up."
        onAdd={() => setIsSheetVisible(true)}
      />
      <CommentSheet
        visible={isSheetVisible}
        title="New comment"
        hint="Everyone who can open this client can read it."
        target={{ orgId, clientId }}
        canMention={(member) => isResponsibleForClient(member, client)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
