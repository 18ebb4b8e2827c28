import { MAX_NAME_LENGTH } from '@cuemark/domain';
import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useRef, useState } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';
import {
  Banner,
  Button,
  Header,
  MarkdownView,
  MinorEmptyState,
  Screen,
  ScrollContainer,
  TextInput,
  useAsyncAction,
} from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { useRecord } from '../../hooks/useRecords';
import { continueLinePrefix, type EditorText, type TextSelection } from '../../notes';
import type { ScreenProps } from '../../types';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { FormattingBar } from './FormattingBar';
import { useStyles } from './NoteEditorScreen.styles';
import { PlaybackBar } from './PlaybackBar';
import { useNoteDraft } from './useNoteDraft';

const STATUS_CAPTIONS = {
  unchanged: 'Saves as you type',
  pending: 'Saving…',
  saved: 'Saved',
  failed: 'Not saved',
};

export function NoteEditorScreen({ route, navigation }: ScreenProps<'NoteEditor'>) {
  const styles = useStyles();
  const isNew = !route.params?.noteId;
  const draft = useNoteDraft(route.params?.noteId);
  const storedNote = useRecord('notes', route.params?.noteId);
  const { title, body, status, error } = useObservable(draft.store, (state) => state);
  const [isPreviewing, setIsPreviewing] = useState(false);
  // Set only after formatting: a permanently controlled selection makes the cursor jump on Android.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();
  const selectionRef = useRef<TextSelection | null>(null);
  const bodyInputRef = useRef<NativeTextInput>(null);

  const [retrySave] = useAsyncAction(draft.saveDraft);
  const [finishEditing] = useAsyncAction(async () => {
    if (!(await draft.saveDraft())) return;
    const note = draft.getNote();
    if (isNew && note) navigation.replace('NoteDetail', { noteId: note.id });
    else navigation.goBack();
  });

  function getEditorText(): EditorText {
    return { text: body, selection: selectionRef.current ?? { start: body.length, end: body.length } };
  }

  function applyFormat(formatText: (editorText: EditorText) => EditorText) {
    const { text, selection } = formatText(getEditorText());
    draft.editDraft({ body: text });
    selectionRef.current = selection;
    setRequestedSelection(selection);
    bodyInputRef.current?.focus();
  }

  function continueList(typedText: string): string {
    const result = continueLinePrefix(getEditorText(), typedText);
    if (result) selectionRef.current = result.selection;
    setRequestedSelection(result?.selection);
    return result?.text ?? typedText;
  }

  return (
    <Screen
      header={
        <Header
          title={isNew ? 'New note' : 'Edit note'}
          caption={STATUS_CAPTIONS[status]}
          onBack={() => navigation.goBack()}
          actions={[
            {
              icon: isPreviewing ? PenLine : Eye,
              label: isPreviewing ? 'Write' : 'Preview',
              onPress: () => setIsPreviewing(!isPreviewing),
            },
          ]}
          trailing={<Button label="Done" size="small" onPress={finishEditing} />}
        />
      }
      footer={!isPreviewing && <FormattingBar onFormat={applyFormat} />}
      footerPadded={false}
    >
      {storedNote?.audio && <PlaybackBar note={storedNote} />}
      {error !== null && (
        <Banner
          tone="error"
          title="Your changes aren't saved"
          message={getErrorMessage(error, 'Check the free space on this device.')}
          action={{ label: 'Try again', onPress: retrySave }}
        />
      )}
      <TextInput
        aria-label="Title"
        placeholder={storedNote?.suggestedTitle ?? 'Title'}
        value={title}
        onChangeText={(text) => draft.editDraft({ title: text })}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={isNew}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInputRef.current?.focus()}
        style={styles.title}
      />
      {isPreviewing ? (
        <ScrollContainer contentStyle={styles.preview}>
          {body.trim() ? (
            <MarkdownView markdown={body} onChange={(text) => draft.editDraft({ body: text })} />
          ) : (
            <MinorEmptyState icon={PenLine} message="Write something to see it formatted here." />
          )}
        </ScrollContainer>
      ) : (
        <TextInput
          ref={bodyInputRef}
          multiline
          aria-label="Note text"
          placeholder="Write here. Markdown works too."
          value={body}
          transformText={continueList}
          onChangeText={(text) => draft.editDraft({ body: text })}
          selection={requestedSelection}
          onSelectionChange={({ nativeEvent }) => {
            selectionRef.current = nativeEvent.selection;
            setRequestedSelection(undefined);
          }}
          style={styles.body}
        />
      )}
    </Screen>
  );
}
