import { useState } from 'react';
import { PanelSection, type SectionProps } from '../PanelSection';

const ACCURACY_M = 10;

/** The places of Maya's seeded account, and a position outside them. */
const PRESETS = {
  'Maya’s office': '51.5226, -0.0853',
  'Her home': '51.5452, -0.0749',
  Elsewhere: '51.5, -0.2',
};

export function PositionSection({ services: { location } }: SectionProps) {
  const [text, setText] = useState('');

  function applyPosition(positionText: string) {
    const [lat = NaN, lng = NaN] = positionText.split(',').map(parseFloat);
    setText(positionText);
    location.setPosition(Number.isNaN(lat + lng) ? null : { lat, lng, accuracyM: ACCURACY_M });
  }

  return (
    <PanelSection title="Position">
      <div className="row">
        {Object.entries(PRESETS).map(([name, positionText]) => (
          <button key={name} onClick={() => applyPosition(positionText)}>
            {name}
          </button>
        ))}
      </div>
      <form className="row" action={() => applyPosition(text)}>
        <input
          aria-label="Latitude, longitude"
          placeholder="Latitude, longitude"
          pattern="\s*-?[\d.]+\s*,\s*-?[\d.]+\s*"
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <button>Set</button>
      </form>
    </PanelSection>
  );
}
