import { useState } from 'react';
import { PanelSection, type SectionProps } from '../PanelSection';

export function ShareSheetSection({ services }: SectionProps) {
  const [title, setTitle] = useState('How to repot a fern');
  const [text, setText] = useState('https://example.com/ferns');

  return (
    <PanelSection title="Share sheet">
      <form className="row" action={() => services.sharedText.shareText({ title, text })}>
        <input
          aria-label="Shared title"
          value={title}
          onChange={(event) => setTitle(event.target.value)}
        />
        <input
          aria-label="Shared text"
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <button>Share</button>
      </form>
    </PanelSection>
  );
}
