import { findOutput, sumBy } from '@cuemark/domain';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ComponentProps, PropsWithChildren } from 'react';
import { Button, type ButtonProps, MinorEmptyState, ScrollContainer, Text } from '../../components';
import { useProgressiveItems } from '../../hooks/useFirstFrame';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useStyles } from './NoteDetailScreen.styles';
import { Gist, NoteSections } from './NoteLines';
import type { EditorProps } from './types';

/** Enough to fill a screen. */
const INITIAL_LINE_COUNT = 6;

/** The first frame gets the sections that start within the initial lines. */
function ProgressiveSections({ sections, ...editorProps }: ComponentProps<typeof NoteSections>) {
  const initialCount = sections.filter(
    (_, index) => sumBy(sections.slice(0, index), ({ items }) => items.length) < INITIAL_LINE_COUNT,
  ).length;
  return <NoteSections {...editorProps} sections={useProgressiveItems(sections, initialCount)} />;
}

interface BriefProps extends AnalysisProps, PropsWithChildren {
  isEmpty: boolean;
  action?: ButtonProps;
}

function Brief({ analysis, isEmpty, action, children }: BriefProps) {
  const styles = useStyles();
  if (isEmpty)
    return (
      <MinorEmptyState
        icon={ScrollText}
        message="Too little was said to sum up. The transcript has all of it."
        action={action}
      />
    );
  const isExtractive = findOutput(analysis.outputs, 'summary')?.content.analyzer === 'extractive';
  const origin = isExtractive
    ? "Selected from the speakers' own words."
    : 'Written by AI, which can make mistakes.';
  return (
    <ScrollContainer contentStyle={styles.page}>
      {children}
      {action && <Button {...action} variant="outlined" />}
      <Text variant="supporting" color="textTertiary" align="center">
        {`${origin} Tap a time to hear it${action ? ', or a line to edit it' : ''}.`}
      </Text>
    </ScrollContainer>
  );
}

export function SummaryTab({ analysis, editor }: EditorProps) {
  const { overview, sections } = analysis.summary;
  return (
    <Brief
      analysis={analysis}
      isEmpty={!overview && sections.length === 0}
      action={editor && { label: 'Add a line', icon: Plus, onPress: () => editor.addLine('summary') }}
    >
      <Gist analysis={analysis} editor={editor} />
      <ProgressiveSections analysis={analysis} editor={editor} sections={sections} />
    </Brief>
  );
}

export function RecapTab({ analysis, editor }: EditorProps) {
  const { headline, sections = [] } = findOutput(analysis.outputs, 'recap')?.content ?? {};
  // A recap repeats no line of another tab, so a short recording can leave it only its headline.
  if (headline && sections.length === 0)
    return <MinorEmptyState icon={Route} title={headline} message="The other tabs have all of its points." />;
  return (
    <Brief analysis={analysis} isEmpty={sections.length === 0}>
      {headline ? (
        <Text selectable variant="contentTitle">
          {headline}
        </Text>
      ) : null}
      <ProgressiveSections analysis={analysis} editor={editor} sections={sections} />
    </Brief>
  );
}
