import type { Entitlement, Report } from '../src/domain/records';
import { pressButton, pressControl } from './interactions';
import { createTestComment, createTestGoal, createTestTask, TEST_USER } from './records';
import { renderApp } from './renderApp';

export const TEST_ENTITLEMENT: Entitlement = {
  id: TEST_USER.id,
  plan: 'yearly',
  expiresAt: '2100-01-01T12:00:00.000Z',
};

export const REPORT_GOAL = createTestGoal({ title: 'Launch' });
export const REPORT_TASK = createTestTask({ title: 'Book venue', goalId: REPORT_GOAL.id });
export const REPORT_COMMENT = createTestComment({
  taskId: REPORT_TASK.id,
  body: 'Confirm the deposit',
});

/** Its only source is a comment that no longer exists. */
export const TEST_REPORT: Report = {
  id: 'report',
  createdAt: '2027-03-10T09:00:00.000Z',
  summarizer: 'languageModel',
  sourceIds: ['deleted-comment'],
  nextActions: [
    { text: 'Call the hall', reason: 'Kenji asked you', sourceIds: ['deleted-comment'] },
  ],
  delegated: [],
  groups: [{ label: 'Launch', sourceIds: ['deleted-comment'] }],
  sources: [
    {
      id: 'deleted-comment',
      taskId: REPORT_TASK.id,
      taskTitle: 'Book venue',
      comment: { authorName: 'Kenji', excerpt: 'Please ring them' },
    },
  ],
};

/** Opens New report as a subscriber. The server answers any selection with `TEST_REPORT`. */
export async function openReportPicker(tasks = [REPORT_TASK]) {
  const records = {
    entitlement: [TEST_ENTITLEMENT],
    goal: [REPORT_GOAL],
    task: tasks,
    comment: [REPORT_COMMENT],
  };
  const app = await renderApp(records, { url: 'tendril://reports' });
  app.services.server.handleRoute('POST /reports', () => ({ status: 201, data: TEST_REPORT }));
  await pressButton('Generate AI report');
  return app;
}

export async function generateTaskReport() {
  await pressControl('Book venue', 'checkbox');
  await pressButton('Generate');
}
