import Config from 'react-native-config';
import { createServerConnection } from '../createServerConnection';
import type { ServerConnection } from '../server';

/** Connects to the server at `API_URL`, which react-native-config embeds at build time. */
export function createConfiguredServerConnection(): ServerConnection {
  const apiUrl = Config.API_URL?.trim() ?? '';
  if (!/^https?:\/\/[^/\s]+/.test(apiUrl)) {
    throw new Error(`API_URL must be an http or https URL, got "${apiUrl}". See .env.example.`);
  }
  return createServerConnection(apiUrl.replace(/\/+$/, ''));
}
