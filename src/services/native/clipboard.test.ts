import Clipboard from '@react-native-clipboard/clipboard';
import { createClipboardService } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('copies the text unchanged', () => {
  createClipboardService().copyText(' Book venue\n80 guests');

  expect(Clipboard.setString).toHaveBeenCalledWith(' Book venue\n80 guests');
});
