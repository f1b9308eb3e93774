import { findSimilarWords } from './similarWords';

it.each([
  ['a missing letter', 'hamer', 'hammer'],
  ['an extra letter', 'tennt', 'tent'],
  ['a wrong first letter', 'kable', 'cables'],
  ['swapped letters', 'tnet', 'tents'],
  ['two edits in a long word', 'scrudriver', 'screwdrivers'],
  ['a plural', 'boxes', 'box'],
  ['an irregular plural', 'batteries', 'battery'],
  ['an irregular singular', 'knife', 'knives'],
  ['an edit in another script', 'пасспорт', 'паспорта'],
])('accepts %s: %s for %s', (_case, term, word) => {
  expect(findSimilarWords(term, [word, 'unrelated'])).toEqual([word]);
});

it.each([
  ['a term of three letters', 'hat', 'cat'],
  ['a term with digits', 'tax2024', 'tax2025'],
  ['two edits in a short word', 'drill', 'dolls'],
  ['a long word that only starts like a short term', 'tent', 'tennis'],
  ['a short word that starts a long term', 'passport', 'pass'],
])('rejects %s: %s for %s', (_case, term, word) => {
  expect(findSimilarWords(term, [word])).toEqual([]);
});

it('returns only the words with the fewest edits', () => {
  expect(findSimilarWords('paintinx', ['printing', 'painting'])).toEqual(['painting']);
});
