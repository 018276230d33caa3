import { useSyncExternalStore } from 'react';
import type { WidgetPlant, WidgetSnapshot } from '../../../../src/domain/widgets/widgetSnapshot';
import { PanelSection, type SectionProps } from '../PanelSection';
import './WidgetSection.css';

function getPlantUrl({ species, stage, isWilted }: WidgetPlant): string {
  const name = `${species}-${stage}-${isWilted ? 'wilted' : 'healthy'}`;
  return new URL(`../../../../assets/plants/${name}.svg`, import.meta.url).href;
}

export function WidgetSection({ services: { widgets, deepLinks } }: SectionProps) {
  const { snapshot, liveActivity } = useSyncExternalStore(widgets.onChange, widgets.getState);
  return (
    <PanelSection title="Widgets">
      {snapshot && <Widget snapshot={snapshot} openUrl={deepLinks.openUrl} />}
      {liveActivity ? (
        <Widget snapshot={liveActivity} isLiveActivity openUrl={deepLinks.openUrl} />
      ) : (
        <p>Apply a context in Next to start the Live Activity.</p>
      )}
    </PanelSection>
  );
}

interface WidgetProps {
  snapshot: WidgetSnapshot;
  isLiveActivity?: boolean;
  openUrl(url: string): void;
}

/** The large widget or the Live Activity, with the same tap targets as on a phone. */
function Widget({ snapshot, isLiveActivity = false, openUrl }: WidgetProps) {
  const { header, direction, language } = snapshot;
  const { summary, plants, tasks } = snapshot.entries[0]!;
  return (
    <div
      role="group"
      aria-label={isLiveActivity ? 'Live Activity' : 'Widget'}
      className="widget"
      dir={direction}
      lang={language}
    >
      <div className="widget-row widget-header">
        <button onClick={() => openUrl(summary.url)}>{header.title}</button>
        <button aria-label={header.captureLabel} onClick={() => openUrl(header.captureUrl)}>
          +
        </button>
      </div>
      {!isLiveActivity && (
        <div className="widget-row">
          {plants.map((plant, index) => (
            <img key={index} alt={plant.label} src={getPlantUrl(plant)} />
          ))}
        </div>
      )}
      <div className="widget-row">
        {summary.message ??
          summary.urgencyCounts.map(({ urgency, count, label, url }) => (
            <button key={urgency} onClick={() => openUrl(url)}>
              {count} {label}
            </button>
          ))}
      </div>
      {!isLiveActivity &&
        tasks.map(({ title, url }) => (
          <button key={url} className="widget-task" onClick={() => openUrl(url)}>
            {title}
          </button>
        ))}
    </div>
  );
}
