import { LegalDocument } from './LegalDocument';

export function PrivacyScreen() {
  return <LegalDocument documentKey="privacy" icon="shield-checkmark-outline" />;
}
