import Captions from 'lucide-react-native/icons/captions';
import Gavel from 'lucide-react-native/icons/gavel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Network from 'lucide-react-native/icons/network';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Route from 'lucide-react-native/icons/route';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import type { IconComponent } from '../../components';
import { RecapTab, SummaryTab } from './BriefTabs';
import { ChaptersTab } from './ChaptersTab';
import { DecisionsTab } from './DecisionsTab';
import { MindMapTab } from './MindMapTab';
import { OverviewTab } from './OverviewTab';
import { SpeakersTab } from './SpeakersTab';
import { TodosTab } from './TodosTab';
import { TranscriptTab } from './TranscriptTab';
import type { NoteTabName, TabProps } from './types';

interface NoteTab {
  label: string;
  icon: IconComponent;
  description: string;
  /** Fills the area between the tab strip and the player, and scrolls by itself. */
  Content: ComponentType<TabProps>;
  /** The list of the resolved note whose length the tab shows. */
  countedList?: 'chapters' | 'decisions' | 'todos' | 'speakers';
  worksUnprocessed?: true;
}

/** The tabs of a note with audio, in display order. */
export const NOTE_TABS: Record<NoteTabName, NoteTab> = {
  overview: {
    label: 'Overview',
    icon: Newspaper,
    description: 'The gist, and your own notes',
    Content: OverviewTab,
    worksUnprocessed: true,
  },
  transcript: {
    label: 'Transcript',
    icon: Captions,
    description: 'Everything that was said',
    Content: TranscriptTab,
  },
  summary: {
    label: 'Summary',
    icon: ScrollText,
    description: 'A digest of the points and figures',
    Content: SummaryTab,
  },
  chapters: {
    label: 'Chapters',
    icon: ListOrdered,
    description: 'A chapter for each topic',
    Content: ChaptersTab,
    countedList: 'chapters',
  },
  decisions: {
    label: 'Decisions',
    icon: Gavel,
    description: 'What was decided',
    Content: DecisionsTab,
    countedList: 'decisions',
  },
  todos: {
    label: 'To-dos',
    icon: ListChecks,
    description: 'Who does what, and by when',
    Content: TodosTab,
    countedList: 'todos',
    worksUnprocessed: true,
  },
  recap: {
    label: 'Recap',
    icon: Route,
    description: 'The story for anyone who missed it',
    Content: RecapTab,
  },
  mindMap: { label: 'Mind map', icon: Network, description: 'A map of the topics', Content: MindMapTab },
  speakers: {
    label: 'Speakers',
    icon: Users,
    description: "Each speaker's point of view",
    Content: SpeakersTab,
    countedList: 'speakers',
  },
};
