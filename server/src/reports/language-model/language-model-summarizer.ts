import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import { readJsonBody } from '../../common/read-json-body.js';
import { MAX_NEXT_ACTION_COUNT } from '../reports.schemas.js';
import type { Summarizer, Summary, SummaryRequest } from '../summarizer.js';
import { buildPrompt } from './build-prompt.js';

const MAX_TOKEN_COUNT = 4096;
const MAX_CITATION_COUNT = 10;

export interface LanguageModelSettings {
  /** The API's base URL, up to and including `/v1`. */
  url: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
}

const CompletionSchema = v.object({
  choices: v.tuple([
    v.object({ message: v.object({ content: v.pipe(v.string(), v.parseJson()) }) }),
  ]),
});

const LineSchema = v.pipe(v.string(), v.trim(), v.minLength(1), v.maxLength(300));

/** An empty `enum` is not valid JSON Schema. A list without aliases has a `maxItems` of 0 instead. */
function createAliasSchema(aliases: string[]): v.GenericSchema<string> {
  return aliases.length > 0 ? v.picklist(aliases) : v.string();
}

/** Constrains the model's output, and validates it, since a server may ignore the constraint. */
function createAnswerSchema(personalAliases: string[], delegatedAliases: string[]) {
  const ActionSchema = v.strictObject({
    text: LineSchema,
    reason: LineSchema,
    sourceIds: v.pipe(
      v.array(createAliasSchema(personalAliases)),
      v.minLength(1),
      v.maxLength(MAX_CITATION_COUNT),
    ),
  });
  return v.strictObject({
    nextActions: v.pipe(
      v.array(ActionSchema),
      v.maxLength(personalAliases.length > 0 ? MAX_NEXT_ACTION_COUNT : 0),
    ),
    delegated: v.pipe(
      v.array(v.strictObject({ taskId: createAliasSchema(delegatedAliases), text: LineSchema })),
      v.length(delegatedAliases.length),
      v.check(
        (entries) => new Set(entries.map(({ taskId }) => taskId)).size === entries.length,
        'must name each delegated task once',
      ),
    ),
  });
}

/** Asks a model behind an OpenAI-compatible chat API, as llama.cpp, Ollama and vLLM serve it. */
export class LanguageModelSummarizer implements Summarizer {
  readonly kind = 'languageModel';

  constructor(private readonly settings: LanguageModelSettings) {}

  async summarize(request: SummaryRequest): Promise<Summary> {
    const { url, model, apiKey, timeoutMs } = this.settings;
    const { messages, idsByAlias, personalAliases, delegatedAliases } = buildPrompt(request);
    const AnswerSchema = createAnswerSchema(personalAliases, delegatedAliases);
    // Without `definitions`, the schema would include the API's global components.
    const schema = toJsonSchema(AnswerSchema, {
      definitions: {},
      ignoreActions: ['trim', 'check'],
    });

    const response = await fetch(`${url}/chat/completions`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model,
        messages,
        temperature: 0.2,
        max_tokens: MAX_TOKEN_COUNT,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'report', strict: true, schema },
        },
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const { choices } = v.parse(CompletionSchema, await readJsonBody(response));
    const answer = v.parse(AnswerSchema, choices[0].message.content);

    const getId = (alias: string) => idsByAlias.get(alias) ?? alias;
    return {
      nextActions: answer.nextActions.map((action) => ({
        ...action,
        sourceIds: [...new Set(action.sourceIds)].map(getId),
      })),
      delegated: answer.delegated.map(({ taskId, text }) => ({
        taskId: getId(taskId),
        text,
        sourceIds: [],
      })),
    };
  }
}
