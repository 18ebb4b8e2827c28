import type {
  AiOutputDraft,
  AiOutputKind,
  Marker,
  Scenario,
  Skill,
  TranscriptSegment,
} from '@cuemark/domain';

export interface AnalysisInput {
  scenario: Scenario;
  /** With corrections applied and display names in `speaker`. */
  segments: TranscriptSegment[];
  markers: (Pick<Marker, 'atMs' | 'text'> & Partial<Pick<Marker, 'kind'>>)[];
  /** Start of the recording in epoch milliseconds; spoken dates are resolved from it in `timeZone`. */
  recordedAt: number;
  timeZone: string;
}

export type SkillDefinition = Pick<Skill, 'name' | 'prompt' | 'outputFormat'>;

export interface AnalysisResult {
  /** Suggested note title; null when the transcript names no subject. */
  title: string | null;
  outputs: { [Kind in Exclude<AiOutputKind, 'comic' | 'skill'>]: AiOutputDraft<Kind> };
}

export interface Analyzer {
  analyzeTranscript(input: AnalysisInput): Promise<AnalysisResult>;
  runSkill(input: AnalysisInput, skill: SkillDefinition): Promise<AiOutputDraft<'skill'>>;
  /** Resolves to null when the transcript has too few statements for `MIN_COMIC_PANEL_COUNT` panels. */
  writeComic(input: AnalysisInput): Promise<AiOutputDraft<'comic'> | null>;
}
