import { number } from 'yup';

/** Far beyond the last page of any prefecture. */
const MAX_PAGE_INDEX = 1_000_000;

export const pageIndexSchema = number().defined().nullable().integer().min(0).max(MAX_PAGE_INDEX);
