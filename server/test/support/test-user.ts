import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { Session } from '../../src/auth/auth.schemas.js';
import type { ServerEvent } from '../../src/events/events.schemas.js';
import type { RecordOf, RecordType } from '../../src/sync/record-types.js';
import type { ChangePage } from '../../src/sync/sync.schemas.js';
import { ApiClient, requireSuccess } from './api-client.js';

/** One device of a signed-in user. */
export class TestUser extends ApiClient {
  readonly id: string;
  readonly email: string;
  private readonly records = new Map<string, ChangePage['changes'][number]>();
  private cursor = '';

  constructor(baseUrl: string, { token, user }: Session) {
    super(baseUrl, token);
    this.id = user.id;
    this.email = user.email;
  }

  /** Pulls `/sync` from this device's cursor, stores the records, and returns the changes. */
  async pullChanges(): Promise<ChangePage['changes']> {
    const page = await requireSuccess(this.get<ChangePage>(`/sync?cursor=${this.cursor}`));
    for (const change of page.changes) this.records.set(`${change.type} ${change.id}`, change);
    this.cursor = page.cursor;
    return page.hasMore ? [...page.changes, ...(await this.pullChanges())] : page.changes;
  }

  /** Syncs, then returns this device's copy of the records of one type. */
  async getRecords<T extends RecordType>(type: T): Promise<RecordOf<T>[]> {
    await this.pullChanges();
    return this.listStoredChanges()
      .filter((change) => change.type === type)
      .map((change) => change.record as RecordOf<T>);
  }

  /** Returns the latest pulled change of each record, without tombstones. */
  listStoredChanges(): ChangePage['changes'] {
    return [...this.records.values()].filter(({ record }) => record !== null);
  }

  async getRecord<T extends RecordType>(type: T, id: string): Promise<RecordOf<T> | undefined> {
    return (await this.getRecords(type)).find((record) => record.id === id);
  }

  /** Opens `/events`. The returned `events` grows as messages arrive. */
  async openSocket(baseUrl = this.baseUrl): Promise<{ socket: WebSocket; events: ServerEvent[] }> {
    const socket = new WebSocket(`${baseUrl}/events`, ['tendril', `bearer.${this.token}`]);
    const events: ServerEvent[] = [];
    socket.on('message', (data: Buffer) => {
      this.receivedTexts.push(data.toString());
      events.push(JSON.parse(data.toString()));
    });
    await once(socket, 'open');
    return { socket, events };
  }
}
