import type {
  AiOutputDraft,
  Client,
  ClientForm,
  DecisionItem,
  Marker,
  Scenario,
  Skill,
  SummaryContent,
  TodoItem,
  TranscriptSegment,
} from '@cuemark/domain';
import type { TaggedSentences } from './text/sentences';

/** What a language model is told besides the recording. */
export interface Background {
  /** ISO 639-1 codes. Without `notesLanguage`, notes are in the spoken language. */
  notesLanguage?: string | null;
  spokenLanguage?: string;
  client?: Pick<Client, 'name' | 'company'> | null;
  /** The fields of the linked client's workspace. */
  clientForm?: ClientForm | null;
  /** The note's body. */
  typedNotes?: string;
  /** The text of the attached photos and documents, page by page. */
  slides?: string[];
  /** Signs what a Skill drafts. */
  authorName?: string;
  /** The note's results with the user's edits, which a Skill builds on. */
  summary?: SummaryContent;
  decisions?: DecisionItem[];
  todos?: TodoItem[];
}

/** From `prepareAnalysis`. It saves time and changes no result. */
export interface PreparedAnalysis {
  taggedSentences?: TaggedSentences;
}

export interface AnalysisInput extends Background, PreparedAnalysis {
  scenario: Scenario;
  /** With corrections applied and display names in `speaker`. */
  segments: TranscriptSegment[];
  markers: (Pick<Marker, 'atMs' | 'text'> & Partial<Pick<Marker, 'kind'>>)[];
  /** Start of the recording in epoch milliseconds; spoken dates are resolved from it in `timeZone`. */
  recordedAt: number;
  timeZone: string;
}

export type SkillDefinition = Pick<Skill, 'name' | 'prompt' | 'outputFormat'>;

type NotesKind = 'summary' | 'chapters' | 'decisions' | 'todos' | 'recap' | 'mindmap' | 'speakers';

export interface AnalysisResult {
  /** Suggested note title; null when the transcript names no subject. */
  title: string | null;
  outputs: { [Kind in NotesKind]: AiOutputDraft<Kind> };
  /** From a language model, for a note with a linked client. */
  clientFields?: AiOutputDraft<'clientFields'> | null;
}

export interface Analyzer {
  /** Does the work of `analyzeTranscript` that needs no speaker labels. */
  prepareAnalysis?(unlabelledSegments: TranscriptSegment[]): Promise<PreparedAnalysis | undefined>;
  analyzeTranscript(input: AnalysisInput): Promise<AnalysisResult>;
  runSkill(input: AnalysisInput, skill: SkillDefinition): Promise<AiOutputDraft<'skill'>>;
  /** Resolves to null when the transcript has too few statements for `MIN_COMIC_PANEL_COUNT` panels. */
  writeComic(input: AnalysisInput): Promise<AiOutputDraft<'comic'> | null>;
}
