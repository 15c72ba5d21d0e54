import type { Language } from '../../src/domain/language';

/** What to do about a refused cell: in English for the terminal, in Japanese for the sender. */
export type Remedy = Record<Language, string>;

/** A reason to refuse a row. `field` is null when it concerns the whole row. */
export interface Problem {
  field: string | null;
  remedy: Remedy;
}

/** Thrown by a parser for text that it cannot read without guessing. */
export class CellError extends Error {
  readonly remedy: Remedy;

  constructor(remedy: Remedy) {
    super(remedy.en);
    this.remedy = remedy;
  }
}
