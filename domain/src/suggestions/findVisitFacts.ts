// Not re-exported by the package index, so that only its importers load the rules and the date parser.
import { findAppointments, type SpokenAppointment } from './appointments';
import { type DialogueSegment, readDialogue } from './dialogue';
import { findOpinions, type Opinion } from './opinions';

export type { Opinion, SpokenAppointment };

export interface VisitFacts {
  /** Empty when the conversation does not tell the two sides apart. */
  clientSpeakers: string[];
  /** The `startMs` of each segment of those speakers. */
  clientStartTimes: number[];
  opinions: Opinion[];
  appointments: SpokenAppointment[];
}

/** Reads an English conversation. `yieldIfDue` lets a caller keep its screen responsive. */
export async function findVisitFacts(
  segments: readonly DialogueSegment[],
  recording: { recordedAt: number; timeZone: string },
  yieldIfDue = () => Promise.resolve(),
): Promise<VisitFacts> {
  const utterances = await readDialogue(segments, yieldIfDue);
  const sellers = new Set(utterances.filter(({ isBySeller }) => isBySeller).map(({ speaker }) => speaker));
  const speakers = [...new Set(utterances.map(({ speaker }) => speaker))];
  const clientSpeakers = speakers.filter((speaker) => sellers.size > 0 && !sellers.has(speaker));
  await yieldIfDue();
  const opinions = findOpinions(utterances);
  await yieldIfDue();
  return {
    clientSpeakers,
    clientStartTimes: segments
      .filter(({ speaker }) => clientSpeakers.includes(speaker))
      .map(({ startMs }) => startMs),
    opinions,
    appointments: findAppointments(utterances, recording),
  };
}
