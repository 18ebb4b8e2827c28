import { MAX_TERM_LENGTH, parseTerms, type Vocabulary } from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet, FormTextField } from '../../components';
import { useServices } from '../../hooks/useServices';
import type { TargetSheetProps } from '../../hooks/useSheetTarget';
import { getErrorMessage } from '../../utils/getErrorMessage';
import type { Workspace } from '../../workspaces';

export type StoredTerm = Vocabulary[number];

const termFormSchema = z
  .object({
    terms: z
      .string()
      .transform((list, context) => {
        try {
          return parseTerms(list);
        } catch (error) {
          context.addIssue(getErrorMessage(error));
          return z.NEVER;
        }
      })
      .refine(({ length }) => length > 0, 'Enter a name or word'),
    soundsLike: z.string().trim(),
  })
  .refine(({ terms, soundsLike }) => soundsLike === '' || terms.length <= 1, {
    path: ['soundsLike'],
    message: 'Leave this empty when you add several',
  });

interface TermSheetProps extends TargetSheetProps<StoredTerm | null> {
  workspace: Workspace;
}

/** Edits `target`, or adds terms when it is null. */
export function TermSheet({ workspace, target, ...sheetProps }: TermSheetProps) {
  const { workspaceSettings } = useServices();
  const form = useForm({
    resolver: zodResolver(termFormSchema),
    defaultValues: { terms: target?.text ?? '', soundsLike: target?.soundsLike ?? '' },
  });
  return (
    <FormSheet
      {...sheetProps}
      title={target ? 'Edit name' : `Add to ${workspace.orgId ? workspace.name : 'your vocabulary'}`}
      form={form}
      onSave={({ terms, soundsLike }) =>
        workspaceSettings.changeVocabulary(workspace, {
          savedTerms: terms.map(({ text }) => ({ text, soundsLike: soundsLike || null })),
          removedIds: target ? [target.id] : [],
        })
      }
    >
      <FormTextField
        control={form.control}
        name="terms"
        label="Name or word"
        hint={target ? undefined : 'To add several, put each on its own line.'}
        multiline={!target}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
      />
      <FormTextField
        control={form.control}
        name="soundsLike"
        label="Sounds like"
        hint="Optional. For a name that isn't said as it's written: “Shivawn” for Siobhan."
        maxLength={MAX_TERM_LENGTH}
        autoCorrect={false}
      />
    </FormSheet>
  );
}
