import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database';
import { boxes, labelReferences, locations } from '../schema';

const WORD = /[\p{L}\p{M}]+/gu;
const HYPHENATED_WORD = /[\p{L}\p{M}]+(?:-[\p{L}\p{M}]+)+/gu;

async function readVocabulary(executor: QueryExecutor): Promise<string[]> {
  const texts: (string | null)[] = [];
  for (const table of [boxes, locations, labelReferences]) {
    const [{ text }] = await executor
      .select({ text: sql<string | null>`group_concat(${table.searchText}, ' ')` })
      .from(table);
    texts.push(text);
  }
  // Splitting at spaces is far cheaper than the Unicode pattern, so duplicates go first.
  const distinctTokens = [...new Set(texts.join(' ').split(' '))];
  const hyphenatedTokens = distinctTokens.filter((token) => token.includes('-'));
  const words = distinctTokens.join(' ').match(WORD) ?? [];
  const hyphenatedWords = hyphenatedTokens.join(' ').match(HYPHENATED_WORD) ?? [];
  return [...new Set([...words, ...hyphenatedWords])];
}

/** Returns a reader of the distinct folded words of all records, cached until the next write. */
export function createVocabularyReader(): (executor: QueryExecutor) => Promise<string[]> {
  let cache: { changeCount: number; words: string[] } | undefined;
  return async (executor) => {
    const [changeCount] = await executor.get<[number]>(sql`select total_changes()`);
    if (cache?.changeCount !== changeCount) {
      cache = { changeCount, words: await readVocabulary(executor) };
    }
    return cache.words;
  };
}
