import { foldText, type Vocabulary } from '@cuemark/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { canEditWorkspaceSettings } from '../../clients';
import { IconButton, PagedGroup, SettingsItem, useAsyncAction, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { compareText } from '../../utils/compareText';
import { type StoredTerm, TermSheet } from './TermSheet';

const INITIAL_TERM_COUNT = 15;

interface TermGroupProps {
  orgId: string | null;
  vocabulary: Vocabulary;
  query: string;
}

export function TermGroup({ orgId, vocabulary, query }: TermGroupProps) {
  const { workspaceSettings } = useServices();
  const { showToast } = useToast();
  const workspace = useWorkspaceById(orgId);
  const termSheet = useSheetTarget<StoredTerm | null>();
  const [restoreTerm] = useAsyncAction((term: StoredTerm) =>
    workspaceSettings.changeVocabulary(workspace, { savedTerms: [term], removedIds: [] }),
  );
  const [removeTerm] = useAsyncAction(async (term: StoredTerm) => {
    await workspaceSettings.changeVocabulary(workspace, { savedTerms: [], removedIds: [term.id] });
    showToast(`Removed ${term.text}`, { label: 'Undo', onPress: () => restoreTerm(term) });
  });
  if (workspace.orgId !== orgId) return null;

  const isEditable = canEditWorkspaceSettings(workspace);
  const terms = vocabulary
    .filter(({ text }) => foldText(text).includes(foldText(query)))
    .sort((left, right) => compareText(foldText(left.text), foldText(right.text)));
  return (
    <>
      <PagedGroup
        title={orgId ? workspace.name : 'Yours'}
        footnote={
          orgId
            ? "Used for every member's recordings. Members see it, and admins change it."
            : 'Only you see this list. “Fix everywhere and remember” in a transcript adds to it.'
        }
        action={isEditable ? { label: 'Add', icon: Plus, onPress: () => termSheet.open(null) } : undefined}
        items={terms}
        initialCount={INITIAL_TERM_COUNT}
        renderItem={(term) => (
          <SettingsItem
            key={term.id}
            title={term.text}
            description={term.soundsLike ? `Sounds like “${term.soundsLike}”` : undefined}
            chevron={false}
            onPress={isEditable ? () => termSheet.open(term) : undefined}
            trailing={
              isEditable && (
                <IconButton icon={X} label={`Remove ${term.text}`} onPress={() => removeTerm(term)} />
              )
            }
          />
        )}
      >
        {terms.length === 0 &&
          (vocabulary.length > 0 ? (
            <SettingsItem title="No matches" />
          ) : (
            <SettingsItem
              title="No names yet"
              description={
                isEditable ? 'Add people, places, products and jargon that get misspelled.' : undefined
              }
            />
          ))}
      </PagedGroup>
      {termSheet.props && <TermSheet key={termSheet.key} {...termSheet.props} workspace={workspace} />}
    </>
  );
}
