import legal from '../../src/i18n/locales/en/legal.json';

/** The English text of the in-app screens, by the name of the file generated from it. */
export const LEGAL_DOCUMENTS = { 'PRIVACY.md': legal.privacy, 'TERMS.md': legal.terms };

interface LegalDocument {
  title: string;
  summary: string;
  sections: Record<string, { title: string; body: string }>;
}

export function renderLegalMarkdown({ title, summary, sections }: LegalDocument): string {
  const blocks = [
    '<!-- Generated from src/i18n/locales/en/legal.json by `npm run generate:legal`. -->',
    `# Whichbox ${title}`,
    summary,
    ...Object.values(sections).flatMap((section) => [`## ${section.title}`, section.body]),
  ];
  return `${blocks.join('\n\n')}\n`;
}
