import { planSkill } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import type { NoteSkill } from '../../analysis';
import { Banner, Button, Card, IconButton, Stack, Text, useAsyncAction } from '../../components';
import { useEntitlementGate } from '../../hooks/useEntitlementGate';
import { useRecord } from '../../hooks/useRecords';
import { useServerCapabilities } from '../../hooks/useServerCapabilities';
import { useStyles } from './NoteSkillsScreen.styles';
import { SkillResult } from './SkillResult';

interface SkillCardProps {
  noteId: string;
  noteSkill: NoteSkill;
  isOnline: boolean;
}

export function SkillCard({ noteId, noteSkill: { id, name, skill, output }, isOnline }: SkillCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const requireEntitlement = useEntitlementGate();
  const orgId = useRecord('notes', noteId)?.orgId;
  const { canWrite } = useServerCapabilities();
  const isUnsupported = skill && !canWrite && planSkill(skill.prompt).kind === 'unsupported';
  const [runSkill, isRunning] = useAsyncAction(async () => {
    const services = await requireEntitlement({ feature: 'ai', orgId });
    await services?.outputGeneration.runSkill(noteId, id);
  });

  return (
    <View role="group" aria-label={name}>
      <Card>
        <View>
          <Stack direction="row" gap="xs" wrap>
            <Text role="heading" variant="contentTitle" style={styles.skillName}>
              {name}
            </Text>
            {skill && (
              <Stack direction="row" gap="xs">
                <IconButton
                  icon={Pencil}
                  label={`Edit ${name}`}
                  size={34}
                  color="textSecondary"
                  onPress={() => navigation.navigate('SkillForm', { skillId: id })}
                />
                <Button
                  label={output ? 'Run again' : 'Run'}
                  size="small"
                  variant={output ? 'tinted' : 'filled'}
                  busy={isRunning}
                  disabled={!isOnline || isUnsupported}
                  onPress={runSkill}
                />
              </Stack>
            )}
          </Stack>
          {skill && (
            <Text variant="supporting" color="textSecondary" numberOfLines={2}>
              {skill.prompt}
            </Text>
          )}
        </View>
        {isUnsupported && (
          <Banner
            inset={false}
            tone="warning"
            title="This server can't write that"
            message="Edit the Skill to name what to find in the recording."
          />
        )}
        {output && <SkillResult output={output} />}
      </Card>
    </View>
  );
}
