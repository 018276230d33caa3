import { randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import type { NewComment } from '../../src/comments/comments.schemas.js';
import { CommentsService } from '../../src/comments/comments.service.js';
import type { MemberRole } from '../../src/common/enums.js';
import { FollowUpsService } from '../../src/follow-ups/follow-ups.service.js';
import { MembersService } from '../../src/members/members.service.js';
import { NotificationsService } from '../../src/notifications/notifications.service.js';
import { SuggestionsService } from '../../src/suggestions/suggestions.service.js';
import type { AccountSeeder } from './account-seeder.js';
import { getDateInDays } from './dates.js';
import type { Timeline } from './timeline.js';

type Teammates = Record<'maya' | 'noa' | 'kenji' | 'lucia', AccountSeeder>;

/** Adds the shared tasks, their conversations and one pending suggestion to a timeline. */
export function addSharingSteps(
  app: INestApplicationContext,
  timeline: Timeline,
  teammates: Teammates,
): void {
  const { maya, noa, kenji, lucia } = teammates;

  const shareTask = (
    ageHours: number,
    creator: AccountSeeder,
    title: string,
    roles: [AccountSeeder, MemberRole][],
  ) => {
    const taskId = creator.getId(title);
    const members = roles.map(([{ account }, role]) => ({ email: account.email, role }));
    timeline.addStep(ageHours, () =>
      app.get(MembersService).setTaskMembers(creator.actor, taskId, { version: 1, members }),
    );
    return taskId;
  };
  const addComment = (
    ageHours: number,
    author: AccountSeeder,
    taskId: string,
    body: string,
    fields?: Partial<NewComment>,
  ) =>
    timeline.addStep(ageHours, () =>
      app.get(CommentsService).createComment(author.actor, taskId, {
        id: randomUUID(),
        body,
        visibility: 'shared',
        ...fields,
      }),
    );

  const postersId = shareTask(60, maya, 'Print the posters', [
    [noa, 'delegate'],
    [kenji, 'reader'],
  ]);
  addComment(59.9, maya, postersId, 'A2, matte, 200 copies');
  addComment(59.8, maya, postersId, 'Artwork is in the team drive');
  addComment(27, noa, postersId, 'Proof approved, sending it now.');
  addComment(0.8, noa, postersId, '200 copies are at the front desk.');
  timeline.addStep(0.78, () =>
    app
      .get(SuggestionsService)
      .createSuggestion(noa.actor, postersId, { id: randomUUID(), version: 2 }),
  );
  addComment(0.6, maya, postersId, "Thank you! I'll check the colours.");
  addComment(0.5, maya, postersId, 'Ask about the invoice', {
    visibility: 'private',
    actionable: true,
  });
  timeline.addStep(0.5, () =>
    app.get(FollowUpsService).createFollowUp(maya.actor, postersId, {
      id: randomUUID(),
      remindAt: new Date(`${getDateInDays(1)}T09:00`).toISOString(),
    }),
  );

  const venueId = shareTask(50, maya, 'Book venue', [[lucia, 'reader']]);
  addComment(49, maya, venueId, 'Lucía, could you ask the hall which dates they have?');
  addComment(24, lucia, venueId, 'The hall is free on the 27th and the 28th.');
  addComment(2, maya, venueId, 'Confirm the deposit', { visibility: 'private', actionable: true });

  const budgetId = shareTask(46, kenji, 'Review the budget', [
    [maya, 'delegate'],
    [noa, 'reader'],
  ]);
  addComment(
    1.5,
    kenji,
    budgetId,
    'Catering came in lower than we feared. Can you look at row 14?',
  );

  const newsletterId = shareTask(55, lucia, 'Draft the spring newsletter', [
    [kenji, 'delegate'],
    [maya, 'reader'],
  ]);
  addComment(52, lucia, newsletterId, "Let's open with the launch. 300 words is plenty.");
  addComment(48, kenji, newsletterId, "I'll have a first draft next week.");

  // Only the last hour's notifications stay unread.
  const notifications = app.get(NotificationsService);
  for (const { actor } of Object.values(teammates)) {
    timeline.addStep(1, async () => {
      const ids = (await notifications.listNotifications(actor)).map(({ id }) => id);
      await notifications.markNotificationsRead(actor, { ids });
    });
  }
}
