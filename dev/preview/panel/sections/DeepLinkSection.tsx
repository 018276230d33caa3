import { useState } from 'react';
import { PanelSection, type SectionProps } from '../PanelSection';

export function DeepLinkSection({ services }: SectionProps) {
  const [url, setUrl] = useState('tendril://capture?text=Water%20the%20basil');

  return (
    <PanelSection title="Deep link">
      <form className="row" action={() => services.deepLinks.openUrl(url.trim())}>
        <input aria-label="URL" value={url} onChange={(event) => setUrl(event.target.value)} />
        <button>Open</button>
      </form>
    </PanelSection>
  );
}
