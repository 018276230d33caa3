import { randomUUID } from 'node:crypto';
import type { MemberRole } from '../../src/common/enums.js';
import {
  createComment,
  createContext,
  createFollowUp,
  createGoal,
  createTask,
  setMembers,
} from './fixtures.js';
import type { TestUser } from './test-user.js';

export const ACTION_NAMES = [
  'share',
  'share',
  'leave',
  'comment',
  'comment',
  'comment',
  'editComment',
  'deleteComment',
  'editTask',
  'setOwnRecords',
  'suggest',
  'nudge',
  'read',
] as const;

/** An action, and arbitrary integers from which it makes its choices. */
export type Step = [name: (typeof ACTION_NAMES)[number], choices: number[]];

interface SimulatedTask {
  id: string;
  creator: TestUser;
  members: TestUser[];
  comments: { id: string; body: string; author: TestUser; isShared: boolean }[];
}

/**
 * Performs steps as random users, many of which the server must refuse, and keeps an independent
 * model of the texts and ids that each user is entitled to receive.
 */
export class SharingSimulation {
  readonly tasks: SimulatedTask[] = [];
  private readonly entitledUsersBySecret = new Map<string, Set<TestUser>>();
  private choices: number[] = [];

  constructor(
    readonly users: TestUser[],
    /** An address without an account, which receives invitation mail. */
    private readonly invitee: { email: string },
  ) {}

  async createTasks(): Promise<void> {
    for (const creator of this.users.slice(0, 2)) {
      const goal = await createGoal(creator, { title: randomUUID() });
      const unsharedTask = await createTask(creator, { title: randomUUID(), goalId: goal.id });
      const { id } = await createTask(creator, { goalId: goal.id });
      this.grantSecrets([creator], [goal.id, goal.title, unsharedTask.id, unsharedTask.title]);
      this.tasks.push({ id, creator, members: [], comments: [] });
    }
  }

  /** Returns the secrets in `text` to which `user` was never entitled. */
  findLeaks(text: string, user?: TestUser): string[] {
    return [...this.entitledUsersBySecret]
      .filter(
        ([secret, entitledUsers]) => text.includes(secret) && !(user && entitledUsers.has(user)),
      )
      .map(([secret]) => secret);
  }

  getVisibleCommentBodies(user: TestUser): string[] {
    return this.tasks
      .filter(({ creator, members }) => [creator, ...members].includes(user))
      .flatMap(({ comments }) =>
        comments.filter(({ author, isShared }) => isShared || author === user),
      )
      .map(({ body }) => body);
  }

  async runStep([name, choices]: Step): Promise<void> {
    this.choices = [...choices];
    const task = this.chooseOption(this.tasks);
    await this.createActions(task, this.chooseOption(this.users))[name]();
    for (const { id, body, author, isShared } of task.comments) {
      this.grantSecrets(isShared ? [task.creator, ...task.members] : [author], [id, body]);
    }
  }

  private createActions(
    task: SimulatedTask,
    user: TestUser,
  ): Record<Step[0], () => Promise<unknown>> {
    const path = `/tasks/${task.id}`;
    const hasAccess = [task.creator, ...task.members].includes(user);
    const getVersion = async () => (await task.creator.get(path)).body.version;
    const comment = task.comments.length > 0 ? this.chooseOption(task.comments) : undefined;
    const isAuthor = hasAccess && comment?.author === user;
    return {
      share: () => this.shareTask(task),
      leave: async () => {
        await user.post(`${path}/departures`);
        task.members = task.members.filter((member) => member !== user);
      },
      comment: async () => {
        if (!hasAccess) return;
        const isShared = this.chooseOption([true, false]);
        const { id, body } = await createComment(user, task, {
          body: randomUUID(),
          visibility: isShared ? 'shared' : 'private',
        });
        task.comments.push({ id, body, author: user, isShared });
      },
      editComment: async () => {
        if (!comment || !isAuthor) return;
        const version = (await user.getRecord('comment', comment.id))?.version;
        comment.body = randomUUID();
        await user.patch(`/comments/${comment.id}`, { version, body: comment.body });
      },
      deleteComment: async () => {
        if (!comment || !isAuthor) return;
        await user.delete(`/comments/${comment.id}`);
        task.comments = task.comments.filter((other) => other !== comment);
      },
      editTask: async () => {
        const changes = this.chooseOption([
          { urgency: 'high' },
          { status: 'done' },
          { status: 'open' },
          { title: 'Book hall' },
        ]);
        await user.patch(path, { version: await getVersion(), ...changes });
      },
      setOwnRecords: async () => {
        if (!hasAccess) return;
        const context = await createContext(user, { name: randomUUID() });
        await user.put(`${path}/contexts`, { contextIds: [context.id] });
        this.grantSecrets(
          [user],
          [context.id, context.name, (await createFollowUp(user, task)).id],
        );
      },
      suggest: async () =>
        user.post(`${path}/suggestions`, { id: randomUUID(), version: await getVersion() }),
      nudge: () => user.post(`${path}/nudges`),
      read: () =>
        Promise.all([
          user.get(path),
          user.get(`${path}/comments`),
          user.get('/notifications'),
          user.pullChanges(),
        ]),
    };
  }

  private async shareTask(task: SimulatedTask): Promise<void> {
    task.members = this.users.filter(
      (user) => user !== task.creator && this.chooseOption([true, true, false]),
    );
    const people = [...task.members, ...this.chooseOption([[], [this.invitee]])];
    const delegate = this.chooseOption([undefined, ...people]);
    const tickedComments = task.comments
      .filter(({ author }) => author === task.creator)
      .slice(0, this.chooseOption([0, 1, 2]));
    const roles = people.map((person): [{ email: string }, MemberRole] => [
      person,
      person === delegate ? 'delegate' : 'reader',
    ]);
    await setMembers(
      task.creator,
      task,
      roles,
      tickedComments.map(({ id }) => id),
    );
    for (const comment of tickedComments) comment.isShared = true;
  }

  private chooseOption<T>(options: T[]): T {
    return options[(this.choices.pop() ?? 0) % options.length] as T;
  }

  private grantSecrets(users: TestUser[], secrets: string[]): void {
    for (const secret of secrets) {
      this.entitledUsersBySecret.set(
        secret,
        new Set([...(this.entitledUsersBySecret.get(secret) ?? []), ...users]),
      );
    }
  }
}
