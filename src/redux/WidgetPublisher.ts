import { toCalendarDate } from '../domain/dates/calendarDate';
import type { WidgetSnapshot } from '../domain/widgets/widgetSnapshot';
import { getCurrentLanguage } from '../i18n';
import type { Services } from '../services';
import { currentContextId } from './localValues/currentContext';
import { selectWidgetSnapshot } from './selectors/widgets';
import type { RootState } from './store';

/** Writes the snapshot when it has changed, and ties the Live Activity to the current context. */
export class WidgetPublisher {
  private publishedSnapshot: WidgetSnapshot | null = null;
  /** A Live Activity is started once per context, so that one the user dismissed stays dismissed. */
  private startedContextId: string | null = null;

  constructor(private readonly services: Pick<Services, 'widgets' | 'localization'>) {}

  /** Never rejects: after a failure the next call tries again. */
  async publishState(state: RootState, { isForeground }: { isForeground: boolean }): Promise<void> {
    const { widgets, localization } = this.services;
    const { status } = state.session;
    if (!widgets || status === 'loading' || status === 'loadFailed') {
      return;
    }
    const snapshot = selectWidgetSnapshot(state, {
      today: toCalendarDate(new Date()),
      language: getCurrentLanguage(),
      regionCode: localization.getRegionCode(),
    });
    const contextId = snapshot.header.contextType && currentContextId.selectValue(state);
    // iOS starts a Live Activity only in the foreground.
    const needsStart = isForeground && contextId !== null && contextId !== this.startedContextId;
    if (snapshot === this.publishedSnapshot && !needsStart) {
      return;
    }
    this.publishedSnapshot = snapshot;
    if (needsStart || contextId === null) {
      this.startedContextId = contextId;
    }

    const publishLiveActivity = () => {
      if (contextId === null) {
        return widgets.endLiveActivity();
      }
      return needsStart
        ? widgets.startLiveActivity(snapshot)
        : widgets.updateLiveActivity(snapshot);
    };
    try {
      // Both calls are issued before any await, so that overlapping calls keep their order.
      await Promise.all([widgets.writeSnapshot(snapshot), publishLiveActivity()]);
    } catch {
      this.publishedSnapshot = null;
      this.startedContextId = null;
    }
  }
}
