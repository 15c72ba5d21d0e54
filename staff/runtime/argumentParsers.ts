import { existsSync } from 'node:fs';
import path from 'node:path';
import { InvalidArgumentError } from 'commander';
import type { MonthKey } from '../../src/domain/dates';
import { normalizeText, parseInteger } from '../../src/domain/input';
import type { Assignment } from '../imports/locateTable';

const MAX_ADJUSTMENT_POINTS = 100_000;

export function parseAssignment(text: string, assignments: Assignment[] = []): Assignment[] {
  const [, name, value] = /^([^=＝]+)[=＝](.*)$/s.exec(text) ?? [];
  if (name === undefined || value === undefined)
    throw new InvalidArgumentError('Write name=value.');
  return [...assignments, [name.trim(), value.trim()]];
}

export function parseMonth(text: string): MonthKey {
  const [, year, month] = /^(2\d{3})[-/](0?[1-9]|1[0-2])$/.exec(normalizeText(text)) ?? [];
  if (month === undefined) throw new InvalidArgumentError('Write YYYY-MM, such as 2027-04.');
  return `${year}-${month.padStart(2, '0')}`;
}

export function parseYear(text: string): number {
  if (/^2\d{3}$/.test(normalizeText(text))) return parseInteger(text);
  throw new InvalidArgumentError('Write the year in which the fiscal year starts, such as 2027.');
}

export function parsePoints(text: string): number {
  const normalizedText = normalizeText(text);
  const amount = parseInteger(normalizedText.replace(/^[-+−]/, ''));
  if (amount > 0 && amount <= MAX_ADJUSTMENT_POINTS) {
    return /^[-−]/.test(normalizedText) ? -amount : amount;
  }
  throw new InvalidArgumentError(
    `Write a whole number from -${MAX_ADJUSTMENT_POINTS} to ${MAX_ADJUSTMENT_POINTS}, other than 0.`,
  );
}

export function parseCount(text: string): number {
  const count = parseInteger(text);
  if (count >= 0) return count;
  throw new InvalidArgumentError('Write a whole number, 0 or more.');
}

/** A slash would address a document in another collection. */
export function parseId(text: string): string {
  if (/^[^/]+$/.test(text.trim())) return text.trim();
  throw new InvalidArgumentError('Write an id or a card number, without "/".');
}

export function createTextParser(maxLength: number): (text: string) => string {
  return (text) => {
    const trimmedText = text.trim();
    // Without its text, an option takes the next option as its value.
    if (trimmedText !== '' && trimmedText.length <= maxLength && !/^--[a-z]/.test(text)) {
      return trimmedText;
    }
    throw new InvalidArgumentError(`Write a text of 1 to ${maxLength} characters.`);
  };
}

/** Checks the path before the command starts, so that long work is not lost at its end. */
export function createOutputParser(...extensions: string[]): (filePath: string) => string {
  return (filePath) => {
    if (!extensions.includes(path.extname(filePath).toLowerCase())) {
      throw new InvalidArgumentError(`The name must end in ${extensions.join(' or ')}.`);
    }
    if (!existsSync(path.dirname(filePath))) {
      throw new InvalidArgumentError(`The directory ${path.dirname(filePath)} does not exist.`);
    }
    return filePath;
  };
}
