import { commentFormSchema, type Membership } from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useForm, useWatch } from 'react-hook-form';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import {
  addComment,
  type CommentTarget,
  findMentionedIds,
  getMemberName,
  insertMention,
  sortMembers,
  suggestMentions,
} from '../../organizations';
import { Chip } from '../Chip';
import { FormTextField } from '../FormFields';
import { FormSheet } from '../FormSheet';
import { Stack } from '../Stack';

const MAX_SUGGESTION_COUNT = 4;

interface CommentSheetProps {
  visible: boolean;
  title: string;
  /** Says who can read the comment. */
  hint: string;
  target: CommentTarget;
  canMention?: (member: Membership) => boolean;
  onClose: () => void;
}

export function CommentSheet({ hint, target, canMention = () => true, ...sheetProps }: CommentSheetProps) {
  const { database, dependencies } = useServices();
  const form = useForm({ resolver: zodResolver(commentFormSchema), defaultValues: { text: '' } });
  const draft = useWatch({ control: form.control, name: 'text' });
  const members = sortMembers(
    useRecordsBy('memberships', 'orgId', target.orgId).filter(
      (member) => member.userId !== database.ownerId && canMention(member),
    ),
  );
  return (
    <FormSheet
      {...sheetProps}
      saveLabel="Post"
      form={form}
      onSave={({ text }) =>
        addComment(
          database,
          target,
          { text, mentionedIds: findMentionedIds(text, members) },
          dependencies.clock.now(),
        )
      }
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Comment"
        placeholder="Type @ to mention a colleague"
        hint={hint}
        multiline
        autoFocus
      />
      <Stack direction="row" gap="sm" wrap>
        {suggestMentions(draft, members)
          .slice(0, MAX_SUGGESTION_COUNT)
          .map((member) => (
            <Chip
              key={member.id}
              icon={AtSign}
              label={getMemberName(member)}
              aria-label={`Mention ${getMemberName(member)}`}
              onPress={() => form.setValue('text', insertMention(draft, member), { shouldDirty: true })}
            />
          ))}
      </Stack>
    </FormSheet>
  );
}
