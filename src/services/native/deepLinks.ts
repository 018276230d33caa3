import { Linking } from 'react-native';
import type { DeepLinkService } from '../deepLinks';

export function createDeepLinkService(): DeepLinkService {
  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
