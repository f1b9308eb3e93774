import { LegalDocument } from './LegalDocument';

export function TermsScreen() {
  return <LegalDocument documentKey="terms" icon="document-text-outline" />;
}
