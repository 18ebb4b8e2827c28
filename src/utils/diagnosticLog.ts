import { z } from 'zod';
import type { KeyValueStorage } from '../types';

const STORAGE_KEY = 'cuemark.diagnosticLog';
const MAX_ENTRY_COUNT = 200;
const MAX_ENTRY_LENGTH = 600;
const MAX_CAUSE_DEPTH = 3;
const MAX_FRAME_COUNT = 4;
const FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

const entriesSchema = z.array(z.object({ text: z.string(), count: z.int(), lastAt: z.int() }));
type LogEntry = z.infer<typeof entriesSchema>[number];

const errorCodeSchema = z.object({ code: z.union([z.number(), z.string().regex(/^[\w/.-]{1,64}$/)]) });

/** Omits every message, because a parser's or a file system's message can quote a note or a file name. */
function describeError(error: unknown, depth = 0): string {
  if (!(error instanceof Error)) return typeof error;
  const label = [error.name, errorCodeSchema.safeParse(error).data?.code].join(' ').trim();
  return error.cause && depth < MAX_CAUSE_DEPTH
    ? `${label} < ${describeError(error.cause, depth + 1)}`
    : label;
}

function listFrames(error: unknown): string[] {
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  return stack
    .split('\n')
    .filter((line) => FRAME_PATTERN.test(line))
    .slice(0, MAX_FRAME_COUNT)
    .map((frame) => frame.replace(/[^\s(]*\/|\?[^:]*/g, ''));
}

/** The latest distinct failures on this device, without user content. */
export class DiagnosticLog {
  private entries: LogEntry[] = [];
  private storage: KeyValueStorage | null = null;

  /** A repeated failure updates its entry, so that a retry loop cannot displace the others. */
  addEntry(operation: string, error: unknown): void {
    const text = [`${operation}: ${describeError(error)}`, ...listFrames(error)]
      .join('\n')
      .slice(0, MAX_ENTRY_LENGTH);
    const count = (this.entries.find((entry) => entry.text === text)?.count ?? 0) + 1;
    this.setEntries([
      ...this.entries.filter((entry) => entry.text !== text),
      { text, count, lastAt: Date.now() },
    ]);
  }

  /** Adds the entries of earlier launches, and persists every later change. Never rejects. */
  async attachStorage(storage: KeyValueStorage): Promise<void> {
    let storedEntries: LogEntry[] = [];
    try {
      storedEntries = entriesSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'));
    } catch (error) {
      this.addEntry('Reading the diagnostic log', error);
    }
    this.storage = storage;
    this.setEntries([...storedEntries, ...this.entries]);
  }

  /** Oldest first. */
  formatEntries(): string[] {
    return this.entries.map(
      ({ text, count, lastAt }) => `${new Date(lastAt).toISOString()} x${count} ${text}`,
    );
  }

  private setEntries(entries: LogEntry[]): void {
    this.entries = entries.slice(-MAX_ENTRY_COUNT);
    this.storage
      ?.setItem(STORAGE_KEY, JSON.stringify(this.entries))
      .catch((error: unknown) => console.warn('Writing the diagnostic log failed:', error));
  }
}

export const diagnosticLog = new DiagnosticLog();
