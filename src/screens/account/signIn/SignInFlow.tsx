import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface Props {
  initialEmail: string;
  onSignedIn: () => void;
}

export function SignInFlow({ initialEmail, onSignedIn }: Props) {
  const [{ email, isCodeSent }, setStep] = useState({ email: initialEmail, isCodeSent: false });

  return isCodeSent ? (
    <CodeStep
      email={email}
      onChangeEmail={() => setStep({ email, isCodeSent: false })}
      onSignedIn={onSignedIn}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
    />
  );
}
