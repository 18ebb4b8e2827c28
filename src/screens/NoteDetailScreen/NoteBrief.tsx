import { listSummaryPoints } from '../../analysis';
import { Card, SectionHeading, Stack } from '../../components';
import { Gist, isLabel, NoteLines } from './NoteLines';
import { TodoList } from './TodoRow';
import type { NoteTabName, TabProps } from './types';

const MAX_LINE_COUNT = 3;
const MAX_TODO_COUNT = 5;

/** The gist, the decisions and the to-dos. Key points fill the room that decisions leave. */
export function NoteBrief({ onSelectTab, ...editorProps }: TabProps) {
  const { summary, decisions, todos } = editorProps.analysis;
  const pointSections = listSummaryPoints(editorProps.analysis);
  const points = [
    ...pointSections.flatMap(({ items }) => items.slice(0, 1)),
    ...pointSections.flatMap(({ items }) => items.slice(1)),
  ]
    .filter((item) => !isLabel(item))
    .slice(0, Math.max(summary.overview ? 0 : 1, MAX_LINE_COUNT - decisions.length));
  const createTabAction = (label: string, name: NoteTabName) => ({ label, onPress: () => onSelectTab(name) });

  return (
    <>
      {(summary.overview !== '' || points.length > 0) && (
        <Stack role="group" aria-label="In short" gap="sm">
          <SectionHeading title="In short" action={createTabAction('Full summary', 'summary')} />
          <Card>
            <Gist {...editorProps} />
            {points.length > 0 && <NoteLines {...editorProps} items={points} />}
          </Card>
        </Stack>
      )}
      {decisions.length > 0 && (
        <Stack role="group" aria-label="Decisions" gap="sm">
          <SectionHeading
            title="Decisions"
            action={
              decisions.length > MAX_LINE_COUNT
                ? createTabAction(`All ${decisions.length} decisions`, 'decisions')
                : undefined
            }
          />
          <Card>
            <NoteLines {...editorProps} items={decisions.slice(0, MAX_LINE_COUNT)} />
          </Card>
        </Stack>
      )}
      {todos.length > 0 && (
        <Stack role="group" aria-label="To-dos" gap="sm">
          <SectionHeading
            title="To-dos"
            action={
              todos.length > MAX_TODO_COUNT
                ? createTabAction(`All ${todos.length} to-dos`, 'todos')
                : undefined
            }
          />
          <TodoList {...editorProps} todos={todos.slice(0, MAX_TODO_COUNT)} />
        </Stack>
      )}
    </>
  );
}
