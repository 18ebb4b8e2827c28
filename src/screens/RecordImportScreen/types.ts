import type { RecordTarget } from '../../recordFiles';
import type { Table } from '../../tables';

export interface ImportSource {
  name: string;
  tables: Table[];
}

export interface ReviewProps {
  source: ImportSource;
  target: RecordTarget;
  /** Singular, in lower case. */
  noun: string;
}
