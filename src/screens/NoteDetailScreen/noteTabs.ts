import Captions from 'lucide-react-native/icons/captions';
import Gavel from 'lucide-react-native/icons/gavel';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Network from 'lucide-react-native/icons/network';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import type { IconComponent } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { RecapTab, SummaryTab } from './BriefTabs';
import { ChaptersTab } from './ChaptersTab';
import { DecisionsTab } from './DecisionsTab';
import { MindMapTab } from './MindMapTab';
import { OverviewTab } from './OverviewTab';
import { SpeakersTab } from './SpeakersTab';
import { TodosTab } from './TodosTab';
import { TranscriptTab } from './TranscriptTab';

export interface NoteTab {
  label: string;
  /** Fills the area between the tab strip and the player, and scrolls by itself. */
  Content: ComponentType<AnalysisProps>;
  /** Set for a tab that needs processing; describes the result in its unprocessed state. */
  result?: { icon: IconComponent; description: string };
}

/** The tabs of a note with audio, in display order. */
export const NOTE_TABS = {
  overview: { label: 'Overview', Content: OverviewTab },
  transcript: {
    label: 'Transcript',
    Content: TranscriptTab,
    result: { icon: Captions, description: 'The transcript' },
  },
  summary: {
    label: 'Summary',
    Content: SummaryTab,
    result: { icon: ScrollText, description: 'A summary of the key points' },
  },
  chapters: {
    label: 'Chapters',
    Content: ChaptersTab,
    result: { icon: ListOrdered, description: 'A chapter for each topic' },
  },
  decisions: {
    label: 'Decisions',
    Content: DecisionsTab,
    result: { icon: Gavel, description: 'What was decided' },
  },
  todos: { label: 'To-dos', Content: TodosTab },
  recap: {
    label: 'Recap',
    Content: RecapTab,
    result: { icon: ScrollText, description: 'A recap for anyone who missed it' },
  },
  mindMap: {
    label: 'Mind map',
    Content: MindMapTab,
    result: { icon: Network, description: 'A map of the topics' },
  },
  speakers: {
    label: 'Speakers',
    Content: SpeakersTab,
    result: { icon: Users, description: "Each speaker's point of view" },
  },
} satisfies Record<string, NoteTab>;

export type NoteTabName = keyof typeof NOTE_TABS;
