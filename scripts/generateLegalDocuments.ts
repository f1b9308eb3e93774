import { writeFileSync } from 'node:fs';
import { LEGAL_DOCUMENTS, renderLegalMarkdown } from './legalDocuments/markdown';

for (const [fileName, legalDocument] of Object.entries(LEGAL_DOCUMENTS)) {
  writeFileSync(fileName, renderLegalMarkdown(legalDocument));
}
