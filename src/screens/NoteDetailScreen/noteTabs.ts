import type { Note } from '@cuemark/domain';
import type { ComponentType } from 'react';
import { OverviewTab } from './OverviewTab';
import { TranscriptTab } from './TranscriptTab';

interface NoteTab {
  label: string;
  /** Fills the area between the tab strip and the player, and scrolls by itself. */
  Content: ComponentType<{ note: Note }>;
}

/** The tabs of a note with audio, in display order. */
export const NOTE_TABS = {
  overview: { label: 'Overview', Content: OverviewTab },
  transcript: { label: 'Transcript', Content: TranscriptTab },
} satisfies Record<string, NoteTab>;

export type NoteTabName = keyof typeof NOTE_TABS;
