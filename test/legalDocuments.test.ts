import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LEGAL_DOCUMENTS, renderLegalMarkdown } from '../scripts/legalDocuments/markdown';

it.each(Object.entries(LEGAL_DOCUMENTS))('%s matches the text in the app', (fileName, source) => {
  const markdown = readFileSync(path.join(__dirname, '..', fileName), 'utf8');

  expect(markdown).toBe(renderLegalMarkdown(source));
});
