import { useState } from 'react';
import { PUSH_SCRIPTS, playPushScript, type PushScript } from '../../../pushScripts';
import { PROXY_PATHS } from '../../proxyPaths.mts';
import { PanelSection, type SectionProps } from '../PanelSection';

export function PushSection({ services }: SectionProps) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function playScript(script: PushScript) {
    setErrorMessage(null);
    playPushScript(services, PROXY_PATHS, script).catch((error: unknown) =>
      setErrorMessage(`Could not play "${script.name}". ${String(error)}`),
    );
  }

  return (
    <PanelSection title="Push from a teammate">
      <div className="row">
        {PUSH_SCRIPTS.map((script) => (
          <button key={script.name} onClick={() => playScript(script)}>
            {script.name}
          </button>
        ))}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </PanelSection>
  );
}
