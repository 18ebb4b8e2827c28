import Gavel from 'lucide-react-native/icons/gavel';
import Plus from 'lucide-react-native/icons/plus';
import pluralize from 'pluralize';
import { Card, MinorEmptyState, ScrollContainer, SectionHeading, Stack } from '../../components';
import { useStyles } from './NoteDetailScreen.styles';
import { NoteLines } from './NoteLines';
import type { EditorProps } from './types';

export function DecisionsTab({ analysis, editor }: EditorProps) {
  const styles = useStyles();
  const { decisions } = analysis;
  const addAction = editor && {
    label: 'Add decision',
    icon: Plus,
    onPress: () => editor.addLine('decision'),
  };
  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      {decisions.length === 0 ? (
        <MinorEmptyState
          icon={Gavel}
          title="No decisions found"
          message="Questions and open proposals don't count. The summary has what was discussed."
          action={addAction}
        />
      ) : (
        <Stack gap="sm">
          <SectionHeading title={pluralize('decision', decisions.length, true)} action={addAction} />
          <Card>
            <NoteLines analysis={analysis} editor={editor} items={decisions} />
          </Card>
        </Stack>
      )}
    </ScrollContainer>
  );
}
