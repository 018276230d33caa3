import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../clipboard';

export function createClipboardService(): ClipboardService {
  return { copyText: (text) => Clipboard.setString(text) };
}
