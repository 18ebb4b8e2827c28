import type { SkillItem } from '@cuemark/domain';
import { useState } from 'react';
import { Button, NoteTimestampChip, Stack, Text } from '../../components';

function QuizQuestion({ noteId, question, number }: { noteId: string; question: SkillItem; number: number }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Stack role="listitem" gap="sm">
      <Text variant="prose">{`${number}. ${question.text}`}</Text>
      <Stack direction="row" gap="sm" wrap>
        <Button
          label={isRevealed ? 'Hide answer' : 'Show answer'}
          size="small"
          variant={isRevealed ? 'outlined' : 'tinted'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
        {isRevealed && (
          <>
            <Text selectable variant="contentTitle" color="accent">
              {question.answer}
            </Text>
            <NoteTimestampChip noteId={noteId} startMs={question.startMs} />
          </>
        )}
      </Stack>
    </Stack>
  );
}

export function SkillQuiz({ noteId, questions }: { noteId: string; questions: readonly SkillItem[] }) {
  return (
    <Stack role="list" gap="xl">
      {questions.map((question, index) => (
        <QuizQuestion key={question.text} noteId={noteId} question={question} number={index + 1} />
      ))}
    </Stack>
  );
}
