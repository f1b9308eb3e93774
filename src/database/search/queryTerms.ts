import { foldText } from './foldText';

/** A comma before a digit is part of a number. */
const LIST_SEPARATOR = /(?<=[\p{L}\p{M}\p{N}])[,;、。](?!\d)/gu;
/** Dictation and keyboards add these. Punctuation that follows no word is searched as typed. */
const SENTENCE_END = /(?<=[\p{L}\p{M}\p{N}])[.:!?]+(?=\s|$)/gu;

/** Returns the distinct folded terms of `query`. */
export function parseQueryTerms(query: string): string[] {
  const text = foldText(query).replace(LIST_SEPARATOR, ' ').replace(SENTENCE_END, ' ');
  return [...new Set(text.match(/\S+/g))];
}
