import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';

export function buildCreateFeedbackMutation(text: string): Mutation {
  return {
    request: { operation: 'createFeedback', body: { id: createId(), text } },
    patches: [],
    subject: text,
    typedText: text,
  };
}
