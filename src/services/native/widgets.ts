import NativeWidgetsIOS from '../../specs/NativeWidgetsIOS';
import type { WidgetService } from '../widgets';

/** Returns null on Android, where Tendril has no widgets. */
export function createWidgetService(nativeModule = NativeWidgetsIOS): WidgetService | null {
  if (!nativeModule) {
    return null;
  }
  return {
    writeSnapshot: (snapshot) => nativeModule.writeSnapshot(JSON.stringify(snapshot)),
    async startLiveActivity(snapshot) {
      await nativeModule.startLiveActivity(JSON.stringify(snapshot));
    },
    updateLiveActivity: (snapshot) => nativeModule.updateLiveActivity(JSON.stringify(snapshot)),
    endLiveActivity: () => nativeModule.endLiveActivity(),
  };
}
