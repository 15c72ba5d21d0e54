import { number } from 'yup';

/** Exceeds the page count of any prefecture's ranking. */
const MAX_PAGE_INDEX = 1_000_000;

export const pageIndexSchema = number().defined().nullable().integer().min(0).max(MAX_PAGE_INDEX);
