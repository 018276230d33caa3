import uuid from 'react-native-uuid';

/** Creates the id of a record or an outbox item. Ids are unique but not secret. */
export function createId(): string {
  return uuid.v4();
}
