import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { listNoteSkills } from '../../analysis';
import {
  AllowanceBanner,
  AnalysisScreen,
  Banner,
  Button,
  EmptyState,
  MinorEmptyState,
  ScrollContainer,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types';
import { useStyles } from './NoteSkillsScreen.styles';
import { SkillCard } from './SkillCard';

function NoteSkillList({ analysis: { note, outputs, isEditable } }: AnalysisProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const skills = useRecords('skills');
  const noteSkills = listNoteSkills(isEditable ? skills : [], outputs);
  const createAction = { label: 'New Skill', icon: Plus, onPress: () => navigation.navigate('SkillForm') };

  if (noteSkills.length === 0)
    return isEditable ? (
      <EmptyState
        icon={WandSparkles}
        title="No Skills yet"
        message="Write a prompt once, then run it on this and any other recording. Skills use no minutes."
        action={createAction}
      />
    ) : (
      <MinorEmptyState icon={WandSparkles} message="Its author hasn't run a Skill on this note." />
    );
  return (
    <ScrollContainer contentStyle={styles.content}>
      {isEditable && !isOnline && (
        <Banner
          inset={false}
          tone="warning"
          icon={CloudOff}
          title="You're offline"
          message="Go online to run a Skill."
        />
      )}
      {isEditable && <AllowanceBanner kind="generation" orgId={note.orgId} inset={false} />}
      {noteSkills.map((noteSkill) => (
        <SkillCard key={noteSkill.id} noteId={note.id} noteSkill={noteSkill} isOnline={isOnline} />
      ))}
      {isEditable && <Button {...createAction} variant="outlined" />}
    </ScrollContainer>
  );
}

export function NoteSkillsScreen({ route }: ScreenProps<'NoteSkills'>) {
  return (
    <AnalysisScreen
      noteId={route.params.noteId}
      title="Skills"
      icon={WandSparkles}
      unprocessedMessage="Process this recording to run a Skill on it."
      Content={NoteSkillList}
    />
  );
}
