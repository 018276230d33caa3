import { trigger } from 'react-native-haptic-feedback';
import { createHapticsService } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('plays the effect %s as %s', (effect, expectedFeedbackType) => {
  createHapticsService().playEffect(effect);

  expect(trigger).toHaveBeenLastCalledWith(expectedFeedbackType);
});
