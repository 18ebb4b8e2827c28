import { View } from 'react-native';
import { AnalysisGuard } from '../../components';
import { useStyles } from './NoteDetailScreen.styles';
import { NOTE_TABS } from './noteTabs';
import { PartialTranscript } from './PartialTranscript';
import type { NoteTabName, TabProps } from './types';
import { useLineEditor } from './useLineEditor';

interface NoteTabViewProps extends Omit<TabProps, 'editor'> {
  tabName: NoteTabName;
  onUserScroll: () => void;
}

export function NoteTabView({ analysis, tabName, onSelectTab, onUserScroll }: NoteTabViewProps) {
  const styles = useStyles();
  const { editor, sheets } = useLineEditor(analysis);
  const { Content, icon, description, worksUnprocessed } = NOTE_TABS[tabName];
  const content = <Content analysis={analysis} editor={editor} onSelectTab={onSelectTab} />;
  // Scroll events do not bubble. A native scroll view cancels the touch when it starts to scroll.
  const scrollHandlers = { onTouchMove: onUserScroll, onTouchCancel: onUserScroll, onWheel: onUserScroll };
  return (
    <View {...scrollHandlers} style={styles.fill}>
      {worksUnprocessed ? (
        content
      ) : (
        <AnalysisGuard
          analysis={analysis}
          icon={icon}
          needsNotes={tabName !== 'transcript'}
          unprocessedMessage={`${description} appears here once this recording is processed.`}
          unprocessedContent={tabName === 'transcript' && <PartialTranscript analysis={analysis} />}
        >
          {content}
        </AnalysisGuard>
      )}
      {sheets}
    </View>
  );
}
