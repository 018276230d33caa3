import { useState } from 'react';
import { signInWithMailedCode } from '../../../signInWithMailedCode';
import { TEST_LOGINS } from '../../../testLogins';
import { API_PROXY_PATH, MAIL_PROXY_PATH } from '../../proxyPaths.mts';
import { PanelSection, type SectionProps } from '../PanelSection';

const SERVER_URLS = { apiUrl: API_PROXY_PATH, mailUrl: MAIL_PROXY_PATH };

export function TestLoginSection({ services, restartApp }: SectionProps) {
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function switchLogin(email: string) {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      await services.keychain.setCredentials(await signInWithMailedCode(SERVER_URLS, email));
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
        Or sign in with any address and read the code in the{' '}
        <a href={`http://${location.hostname}:${MAIL_WEB_PORT}`} target="_blank">
          mail inbox
        </a>
        .
      </p>
    </PanelSection>
  );
}
