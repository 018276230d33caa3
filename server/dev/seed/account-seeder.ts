import { randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import type { Actor } from '../../src/auth/actor.js';
import type { NewClarification } from '../../src/clarifications/clarifications.schemas.js';
import { ClarificationsService } from '../../src/clarifications/clarifications.service.js';
import { ContextsService } from '../../src/contexts/contexts.service.js';
import { GoalsService } from '../../src/goals/goals.service.js';
import type { CaptureToken } from '../../src/inbox-items/inbox-items.schemas.js';
import { InboxItemsService } from '../../src/inbox-items/inbox-items.service.js';
import { PlacesService } from '../../src/places/places.service.js';
import { TasksService } from '../../src/tasks/tasks.service.js';
import { getDateInDays } from './dates.js';
import type { AccountSeed, ContextSeed, GoalSeed, InboxItemSeed, TaskSeed } from './seed-types.js';
import type { Timeline } from './timeline.js';

const DAY_HOURS = 24;
const CONTEXT_AGE_HOURS = 45 * DAY_HOURS;

/** Adds one account's contexts, goals, tasks and inbox to a timeline. */
export class AccountSeeder {
  private readonly idsByName = new Map<string, string>();

  constructor(
    private readonly app: INestApplicationContext,
    private readonly timeline: Timeline,
    readonly actor: Actor,
    readonly account: AccountSeed,
  ) {}

  /** Returns the id that the account's context or open task with this name has, or will get. */
  getId(name: string): string {
    const id = this.idsByName.get(name) ?? randomUUID();
    this.idsByName.set(name, id);
    return id;
  }

  addSteps(): void {
    for (const context of this.account.contexts) {
      this.timeline.addStep(CONTEXT_AGE_HOURS, () =>
        this.createContext(typeof context === 'string' ? { name: context } : context),
      );
    }
    for (const goal of this.account.goals) this.addGoal(goal);
    for (const task of this.account.tasksWithoutGoal) {
      this.timeline.addStep(DAY_HOURS, () => this.captureTask(task, null));
    }
    for (const item of this.account.inboxItems) {
      this.timeline.addStep(item.ageHours, () => this.captureItem(item));
    }
  }

  private async createContext({ place, ...context }: ContextSeed) {
    const savedPlace =
      place &&
      (await this.app
        .get(PlacesService)
        .createPlace(this.actor, { id: randomUUID(), label: context.name, ...place }));
    await this.app.get(ContextsService).createContext(this.actor, {
      ...context,
      id: this.getId(context.name),
      placeId: savedPlace?.id,
    });
  }

  private addGoal({ ageDays, idleDays, completedTitles, tasks, ...goal }: GoalSeed): void {
    const goalId = randomUUID();
    const ageHours = ageDays * DAY_HOURS;
    const idleHours = idleDays * DAY_HOURS;
    const tasksService = this.app.get(TasksService);
    this.timeline.addStep(ageHours, () =>
      this.app.get(GoalsService).createGoal(this.actor, { id: goalId, ...goal }),
    );

    // Completions are spread evenly from the goal's creation to its last activity.
    const intervalHours = (ageHours - idleHours) / completedTitles.length;
    completedTitles.forEach((title, index) => {
      const id = randomUUID();
      this.timeline.addStep(ageHours, () =>
        tasksService.createTask(this.actor, { id, title, goalId }),
      );
      this.timeline.addStep(ageHours - (index + 1) * intervalHours, () =>
        tasksService.updateTask(this.actor, id, { version: 1, status: 'done' }),
      );
    });
    for (const task of tasks)
      this.timeline.addStep(idleHours, () => this.captureTask(task, goalId));
  }

  /** Open tasks arrive through the inbox, which fills "Recently clarified". */
  private async captureTask(
    { title, urgency, dueInDays, context, details }: TaskSeed,
    goalId: string | null,
  ) {
    const itemId = await this.captureItem({ text: details ? `${title}\n${details}` : title });
    await this.clarifyItem(itemId, {
      id: randomUUID(),
      outcome: 'task',
      task: {
        id: this.getId(title),
        title,
        goalId,
        urgency,
        dueAt: dueInDays === undefined ? null : getDateInDays(dueInDays),
        contextIds: context ? [this.getId(context)] : [],
      },
      comment: details ? { id: randomUUID(), body: details } : undefined,
    });
  }

  private async captureItem({
    text,
    tokens = [],
    snoozedForDays,
  }: Omit<InboxItemSeed, 'ageHours'>) {
    const { id } = await this.app.get(InboxItemsService).createInboxItem(this.actor, {
      id: randomUUID(),
      text,
      tokens: tokens.map(({ kind, match, value }): CaptureToken => {
        const start = text.indexOf(match);
        return {
          kind,
          start,
          end: start + match.length,
          value: kind === 'context' ? this.getId(value) : value,
        };
      }),
    });
    if (snoozedForDays !== undefined) {
      const snoozedUntil = snoozedForDays === null ? null : getDateInDays(snoozedForDays);
      await this.clarifyItem(id, { id: randomUUID(), outcome: 'snoozed', snoozedUntil });
    }
    return id;
  }

  private clarifyItem(itemId: string, clarification: NewClarification) {
    return this.app
      .get(ClarificationsService)
      .createClarification(this.actor, itemId, clarification);
  }
}
