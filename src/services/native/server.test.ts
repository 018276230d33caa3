import Config from 'react-native-config';
import { createConfiguredServerConnection } from './server';

jest.mock('react-native-config', () => ({}));

test.each([
  ['http://localhost:3000', 'http://localhost:3000'],
  [' https://api.example.com/ ', 'https://api.example.com'],
  ['https://example.com/tendril/', 'https://example.com/tendril'],
])('connects API_URL %p to %p', (apiUrl, expectedBaseUrl) => {
  Config.API_URL = apiUrl;

  expect(createConfiguredServerConnection().baseUrl).toBe(expectedBaseUrl);
});

test.each([undefined, '', 'api.example.com', 'https://'])('rejects API_URL %p', (apiUrl) => {
  Config.API_URL = apiUrl;

  expect(createConfiguredServerConnection).toThrow('API_URL must be an http or https URL');
});
