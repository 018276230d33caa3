import { useState } from 'react';
import { signInWithMailedCode } from '../../../signInWithMailedCode';
import { TEST_LOGINS } from '../../../testLogins';
import { PROXY_PATHS } from '../../proxyPaths.mts';
import { PanelSection, type SectionProps } from '../PanelSection';

export function TestLoginSection({ services, restartApp }: SectionProps) {
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function switchLogin(email: string) {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      await services.keychain.setCredentials(await signInWithMailedCode(PROXY_PATHS, email));
      restartApp();
    } catch (error) {
      setErrorMessage(`Could not sign in as ${email}. ${String(error)}`);
    } finally {
      setIsSigningIn(false);
    }
  }

  return (
    <PanelSection title="Test logins">
      <div className="row">
        {TEST_LOGINS.map(({ name, email }) => (
          <button
            key={email}
            title={email}
            disabled={isSigningIn}
            onClick={() => switchLogin(email)}
          >
            {name}
          </button>
        ))}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <p>
        Maya has the most data. Or sign in with any address and read the code in the{' '}
        <a href={`http://${location.hostname}:${MAIL_WEB_PORT}`} target="_blank">
          mail inbox
        </a>
        .
      </p>
    </PanelSection>
  );
}
