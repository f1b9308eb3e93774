import type { BoxSummary } from '../../types/records';
import { hasMatch, highlightTerms, type TextSegment } from './highlight';
import { buildSnippet } from './snippet';

const SEARCH_FIELDS = ['name', 'description', 'notes', 'labelText', 'location', 'shelf'] as const;
export type SearchField = (typeof SEARCH_FIELDS)[number];

export interface SearchResult {
  box: BoxSummary;
  /** The fields that contain a term, most significant first. */
  matchedFields: SearchField[];
  /** The text of each field, shortened to a snippet for the long ones. */
  segments: Record<SearchField, TextSegment[]>;
}

export function buildSearchResult(box: BoxSummary, foldedTerms: string[]): SearchResult {
  const segments = {
    name: highlightTerms(box.name, foldedTerms),
    description: buildSnippet(highlightTerms(box.description, foldedTerms)),
    notes: buildSnippet(highlightTerms(box.notes, foldedTerms)),
    labelText: buildSnippet(highlightTerms(box.label?.text ?? '', foldedTerms)),
    location: highlightTerms(box.locationName, foldedTerms),
    shelf: highlightTerms(box.shelf, foldedTerms),
  };
  return {
    box,
    segments,
    matchedFields: SEARCH_FIELDS.filter((field) => hasMatch(segments[field])),
  };
}
