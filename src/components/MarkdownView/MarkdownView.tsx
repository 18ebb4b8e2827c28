import { useMemo, useState } from 'react';
import { parseMarkdown, toggleTask } from '../../notes';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { MarkdownBlocks } from './MarkdownBlocks';

/** Bounds the views that one render creates for a very long text. */
const PAGE_LENGTH = 12_000;

interface MarkdownViewProps {
  markdown: string;
  /** Makes checklist items tappable; receives the changed text. */
  onChange?: (markdown: string) => void;
}

export function MarkdownView({ markdown, onChange }: MarkdownViewProps) {
  const [pageCount, setPageCount] = useState(1);
  const pageEndIndex = markdown.indexOf('\n', pageCount * PAGE_LENGTH);
  const visibleText = pageEndIndex < 0 ? markdown : markdown.slice(0, pageEndIndex + 1);
  const tokens = useMemo(() => parseMarkdown(visibleText), [visibleText]);
  const hiddenText = markdown.slice(visibleText.length);
  return (
    <Stack gap="md">
      <MarkdownBlocks
        tokens={tokens}
        onToggleTask={onChange && ((task) => onChange(toggleTask(visibleText, tokens, task) + hiddenText))}
      />
      {hiddenText !== '' && (
        <Button label="Show more" variant="tinted" onPress={() => setPageCount(pageCount + 1)} />
      )}
    </Stack>
  );
}
