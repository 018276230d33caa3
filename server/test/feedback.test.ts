import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { requireSuccess } from './support/api-client.js';
import { useTestServer } from './support/test-server.js';

const OPERATOR_EMAIL = 'operator@example.com';
const server = useTestServer({ environment: { FEEDBACK_EMAIL: OPERATOR_EMAIL } });

test('repeated feedback is stored and mailed once, as text, with a reply address', async () => {
  const user = await server.createUser();
  const body = { id: randomUUID(), text: 'I love <b>plants</b>' };
  const headers = { 'Idempotency-Key': randomUUID() };

  await requireSuccess(user.post('/feedback', body, headers));
  await requireSuccess(user.post('/feedback', body, headers));

  expect((await user.get('/me/export')).body.feedback).toMatchObject([{ text: body.text }]);
  const mails = (await server.getMails(OPERATOR_EMAIL)).filter(
    ({ replyTo }) => replyTo?.text === user.email,
  );
  expect(mails).toHaveLength(1);
  expect(mails[0]?.text).toContain('I love <b>plants</b>');
  expect(mails[0]?.html).not.toContain('<b>');
});

test('the 21st feedback message of a day is refused', async () => {
  const user = await server.createUser();
  const sendFeedback = () => user.post('/feedback', { id: randomUUID(), text: 'Hello' });
  for (let count = 0; count < 20; count++) await requireSuccess(sendFeedback());

  expect((await sendFeedback()).code).toBe('feedback_limit_reached');
});
