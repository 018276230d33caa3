// The subset of WebAuthn's JSON types that Tendril uses. Binary fields are base64url.
import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { EmailSchema } from '../common/fields.js';

const Base64UrlSchema = v.pipe(
  v.string(),
  v.maxLength(20_000),
  v.regex(/^[\w-]+={0,2}$/, 'must be base64url'),
);
/** WebAuthn limits a credential id to 1,023 bytes. */
const CredentialIdSchema = v.pipe(Base64UrlSchema, v.maxLength(1364));
const PublicKeyTypeSchema = v.literal('public-key');
const RequiredSchema = v.literal('required');

export const PasskeySchema = defineComponent(
  'Passkey',
  v.object({ id: v.string(), createdAt: v.string(), lastUsedAt: v.nullable(v.string()) }),
);

export const PasskeyCreationOptionsSchema = defineComponent(
  'PasskeyCreationOptions',
  v.object({
    challenge: v.string(),
    rp: v.object({ id: v.string(), name: v.string() }),
    user: v.object({ id: v.string(), name: v.string(), displayName: v.string() }),
    pubKeyCredParams: v.array(v.object({ type: PublicKeyTypeSchema, alg: v.number() })),
    excludeCredentials: v.array(v.object({ type: PublicKeyTypeSchema, id: v.string() })),
    authenticatorSelection: v.object({
      residentKey: RequiredSchema,
      requireResidentKey: v.boolean(),
      userVerification: RequiredSchema,
    }),
    timeout: v.number(),
  }),
);

export const PasskeyRequestOptionsSchema = defineComponent(
  'PasskeyRequestOptions',
  v.object({
    challenge: v.string(),
    rpId: v.string(),
    userVerification: RequiredSchema,
    timeout: v.number(),
  }),
);

export const PasskeyAttestationSchema = defineComponent(
  'PasskeyAttestation',
  v.object({
    id: CredentialIdSchema,
    response: v.object({ clientDataJSON: Base64UrlSchema, attestationObject: Base64UrlSchema }),
  }),
);
export type PasskeyAttestation = v.InferOutput<typeof PasskeyAttestationSchema>;

const PasskeyAssertionSchema = defineComponent(
  'PasskeyAssertion',
  v.object({
    id: CredentialIdSchema,
    response: v.object({
      clientDataJSON: Base64UrlSchema,
      authenticatorData: Base64UrlSchema,
      signature: Base64UrlSchema,
    }),
  }),
);

export const NewPasskeySessionSchema = defineComponent(
  'NewPasskeySession',
  v.object({
    assertion: PasskeyAssertionSchema,
    /** If given, a passkey of any other account is refused. */
    email: v.optional(EmailSchema),
  }),
);
export type NewPasskeySession = v.InferOutput<typeof NewPasskeySessionSchema>;
