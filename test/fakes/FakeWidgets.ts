import type { WidgetSnapshot } from '../../src/domain/widgets/widgetSnapshot';
import type { WidgetService } from '../../src/services/widgets';

export class FakeWidgets implements WidgetService {
  readonly writtenSnapshots: WidgetSnapshot[] = [];
  /** Set it to null to model the user's dismissal. */
  liveActivity: WidgetSnapshot | null = null;

  async writeSnapshot(snapshot: WidgetSnapshot) {
    this.writtenSnapshots.push(snapshot);
  }

  async startLiveActivity(snapshot: WidgetSnapshot) {
    this.liveActivity = snapshot;
  }

  async updateLiveActivity(snapshot: WidgetSnapshot) {
    this.liveActivity &&= snapshot;
  }

  async endLiveActivity() {
    this.liveActivity = null;
  }
}
