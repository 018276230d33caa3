import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export interface SignInScreenProps {
  /** The address of a session that has ended. Only that user can sign in here. */
  expiredEmail?: string;
  onBack?: () => void;
  onSignedIn?: () => void;
}

export function SignInScreen({ expiredEmail, onBack, onSignedIn }: SignInScreenProps) {
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    return <CodeStep email={email} onBack={() => setIsCodeSent(false)} onSignedIn={onSignedIn} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      isSessionExpired={expiredEmail !== undefined}
      onBack={onBack}
      onSignedIn={onSignedIn}
      onCodeSent={(recipientEmail) => {
        setEmail(recipientEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
