import type { WidgetSnapshot } from '../../../src/domain/widgets/widgetSnapshot';
import type { WidgetService } from '../../../src/services/widgets';
import { createSessionValue } from './createSessionValue';

interface WidgetState {
  snapshot: WidgetSnapshot | null;
  liveActivity: WidgetSnapshot | null;
}

export function createPreviewWidgets() {
  const state = createSessionValue<WidgetState>('tendril.widgets', {
    snapshot: null,
    liveActivity: null,
  });
  const updateState = async (changes: Partial<WidgetState>) =>
    state.setValue({ ...state.getValue(), ...changes });
  const service: WidgetService = {
    writeSnapshot: (snapshot) => updateState({ snapshot }),
    startLiveActivity: (snapshot) => updateState({ liveActivity: snapshot }),
    updateLiveActivity: (snapshot) =>
      updateState({ liveActivity: state.getValue().liveActivity && snapshot }),
    endLiveActivity: () => updateState({ liveActivity: null }),
  };
  return { ...service, getState: state.getValue, onChange: state.onChange };
}
