import { endsSentence, type LiveLine, MINUTE_MS } from '@cuemark/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { formatOffset } from '../../utils/format';
import { Text } from '../Text';

/** A line ends at any pause, so a paragraph continues to the end of a sentence. */
function groupParagraphs(lines: readonly LiveLine[]): LiveLine[] {
  const paragraphs: LiveLine[] = [];
  for (const line of lines) {
    const paragraph = paragraphs.at(-1);
    if (paragraph && line.startMs - paragraph.startMs < MINUTE_MS && !endsSentence(paragraph.text, line.text))
      paragraph.text += ` ${line.text}`;
    else paragraphs.push({ ...line });
  }
  return paragraphs;
}

const Paragraph = memo(function Paragraph({ startMs, text, isDimmed }: LiveLine & { isDimmed: boolean }) {
  return (
    <View>
      <Text variant="mono" color="textTertiary">
        {formatOffset(startMs)}
      </Text>
      <Text variant="prose" color={isDimmed ? 'textSecondary' : 'textPrimary'} selectable>
        {text}
      </Text>
    </View>
  );
});

interface LiveParagraphsProps {
  lines: readonly LiveLine[];
  highlightsLatest?: boolean;
}

export function LiveParagraphs({ lines, highlightsLatest = false }: LiveParagraphsProps) {
  return groupParagraphs(lines).map((paragraph, index, { length }) => (
    <Paragraph key={paragraph.startMs} {...paragraph} isDimmed={highlightsLatest && index < length - 1} />
  ));
}
