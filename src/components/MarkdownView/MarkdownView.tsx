import { useMemo, useState } from 'react';
import { getLeadingPages, parseMarkdown, toggleTask } from '../../notes';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { MarkdownBlocks } from './MarkdownBlocks';

interface MarkdownViewProps {
  markdown: string;
  /** Makes checklist items tappable; receives the changed text. */
  onChange?: (markdown: string) => void;
}

export function MarkdownView({ markdown, onChange }: MarkdownViewProps) {
  const [pageCount, setPageCount] = useState(1);
  const visibleText = getLeadingPages(markdown, pageCount);
  const blocks = useMemo(() => parseMarkdown(visibleText), [visibleText]);
  return (
    <Stack gap="md">
      <MarkdownBlocks
        blocks={blocks}
        onToggleTask={onChange && ((task) => onChange(toggleTask(markdown, task)))}
      />
      {visibleText.length < markdown.length && (
        <Button label="Show more" variant="tinted" onPress={() => setPageCount(pageCount + 1)} />
      )}
    </Stack>
  );
}
