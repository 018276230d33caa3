import type { WidgetSnapshot } from '../../domain/widgets/widgetSnapshot';
import { createWidgetService } from './widgets';

const SNAPSHOT: WidgetSnapshot = {
  language: 'he',
  direction: 'rtl',
  header: { title: 'משרד', contextType: null, captureLabel: '', captureUrl: 'tendril://capture' },
  entries: [],
};

test('is null without the native module', () => {
  expect(createWidgetService(null)).toBeNull();
});

test.each(['writeSnapshot', 'startLiveActivity', 'updateLiveActivity'] as const)(
  '%s passes the snapshot as JSON',
  async (method) => {
    const nativeModule = {
      writeSnapshot: jest.fn(),
      startLiveActivity: jest.fn(),
      updateLiveActivity: jest.fn(),
      endLiveActivity: jest.fn(),
    };

    await createWidgetService(nativeModule)?.[method](SNAPSHOT);

    expect(JSON.parse(nativeModule[method].mock.calls[0][0])).toEqual(SNAPSHOT);
  },
);
