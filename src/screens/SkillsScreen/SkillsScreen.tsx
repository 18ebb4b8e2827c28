import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { SKILL_FORMAT_LABELS } from '../../analysis';
import {
  Badge,
  EmptyState,
  FloatingButton,
  Header,
  ListRow,
  Screen,
  Stack,
  Thumbnail,
} from '../../components';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types';
import { compareNames } from '../../utils/compareText';

export function SkillsScreen({ navigation }: ScreenProps<'Skills'>) {
  const skills = [...useRecords('skills')].sort(compareNames);
  const createAction = { label: 'New Skill', icon: Plus, onPress: () => navigation.navigate('SkillForm') };
  const header = (
    <Header title="Skills" caption="Run them from a note's menu" onBack={() => navigation.goBack()} />
  );

  if (skills.length === 0)
    return (
      <Screen header={header}>
        <EmptyState
          icon={WandSparkles}
          title="No Skills yet"
          message="A Skill is a prompt you write once and run on any recording, such as “List every price and deadline”."
          action={createAction}
        />
      </Screen>
    );
  return (
    <Screen scroll padded={false} header={header} floating={<FloatingButton {...createAction} />}>
      {skills.map(({ id, name, prompt, outputFormat }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={prompt}
          leading={<Thumbnail icon={WandSparkles} tone="accent" />}
          onPress={() => navigation.navigate('SkillForm', { skillId: id })}
        >
          <Stack direction="row">
            <Badge label={SKILL_FORMAT_LABELS[outputFormat]} />
          </Stack>
        </ListRow>
      ))}
    </Screen>
  );
}
