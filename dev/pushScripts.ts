import { createApi, type Api } from '../src/api/createApi';
import type { MemberRole } from '../src/domain/records';
import type { Services } from '../src/services';
import type { PushMessage } from '../src/services/pushGateway';
import { createId } from '../src/sync/createId';
import type { FakePushGateway } from './fakePushGateway';
import { signInWithMailedCode, type ServerUrls } from './signInWithMailedCode';
import { TEST_LOGINS } from './testLogins';

/** A teammate shares a new task with the signed-in user, then acts on it. */
export interface PushScript {
  name: string;
  taskTitle: string;
  role: MemberRole;
  comments: string[];
  sendsNudge: boolean;
}

export const PUSH_SCRIPTS: PushScript[] = [
  {
    name: 'Delegation',
    taskTitle: 'Order the name badges',
    role: 'delegate',
    comments: [],
    sendsNudge: false,
  },
  {
    name: 'Three comments',
    taskTitle: 'Choose the caterer',
    role: 'reader',
    comments: ['Two quotes are in.', 'The second includes drinks.', 'I would take the second.'],
    sendsNudge: false,
  },
  {
    name: 'Notify teammates',
    taskTitle: 'Proofread the programme',
    role: 'reader',
    comments: [],
    sendsNudge: true,
  },
];

type ScriptServices = Pick<Services, 'keychain' | 'server'> & { pushGateway: FakePushGateway };

/** Performs each step on the real server, as another test login, and emits its push message. */
export async function playPushScript(
  { keychain, server, pushGateway }: ScriptServices,
  urls: ServerUrls,
  script: PushScript,
): Promise<void> {
  const credentials = await keychain.getCredentials();
  if (!credentials) {
    throw new Error('A push script requires a signed-in user.');
  }
  const { email } = await createApi(server, credentials.token).call('getUser', {});
  const teammate = TEST_LOGINS.find((login) => login.email !== email)!;
  const { token } = await signInWithMailedCode(urls, teammate.email);
  await performSteps(createApi(server, token), email, script, pushGateway.emitMessage);
}

async function performSteps(
  api: Api,
  email: string,
  { taskTitle, role, comments, sendsNudge }: PushScript,
  emitMessage: (message: PushMessage) => Promise<void>,
): Promise<void> {
  const path = { id: createId() };
  const { version } = await api.call('createTask', { body: { ...path, title: taskTitle } });
  await api.call('setTaskMembers', { path, body: { version, members: [{ email, role }] } });
  await emitMessage({ type: role === 'delegate' ? 'task.delegated' : 'task.shared' });
  for (const body of comments) {
    await api.call('createComment', { path, body: { id: createId(), body, visibility: 'shared' } });
    await emitMessage({ type: 'comment.created' });
  }
  if (sendsNudge) {
    await api.call('createNudge', { path, body: {} });
    await emitMessage({ type: 'task.nudged' });
  }
}
