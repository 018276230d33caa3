import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };

const hashBytes = (data: string | Buffer) => createHash('sha256').update(data).digest();
const encodeBase64Url = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');

/** One ES256 credential that answers WebAuthn challenges, with `none` attestation. */
export class SoftwareAuthenticator {
  private readonly credentialId = randomBytes(16);
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  isUserVerified = true;

  constructor(
    private readonly domain: string,
    public origin = `https://${domain}`,
  ) {}

  createAttestation(challenge: string) {
    const { x = '', y = '' } = this.keyPair.publicKey.export({ format: 'jwk' });
    const coseKey = new Map<number, number | Uint8Array>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    const authenticatorData = Buffer.concat([
      this.buildAuthenticatorData(FLAGS.attestedCredential),
      Buffer.alloc(16),
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      isoCBOR.encode(coseKey),
    ]);
    const attestationObject = new Map<string, string | Uint8Array | Map<string, string>>([
      ['fmt', 'none'],
      ['attStmt', new Map()],
      ['authData', authenticatorData],
    ]);
    return {
      id: encodeBase64Url(this.credentialId),
      response: {
        clientDataJSON: encodeBase64Url(this.buildClientData('webauthn.create', challenge)),
        attestationObject: encodeBase64Url(isoCBOR.encode(attestationObject)),
      },
    };
  }

  createAssertion(challenge: string) {
    const clientData = this.buildClientData('webauthn.get', challenge);
    const authenticatorData = this.buildAuthenticatorData(0);
    const signedData = Buffer.concat([authenticatorData, hashBytes(clientData)]);
    return {
      id: encodeBase64Url(this.credentialId),
      response: {
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(sign('sha256', signedData, this.keyPair.privateKey)),
      },
    };
  }

  private buildClientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  /** The signature count stays 0, as it does for synced passkeys. */
  private buildAuthenticatorData(extraFlags: number): Buffer {
    const flags = FLAGS.userPresent | (this.isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
    return Buffer.concat([hashBytes(this.domain), Buffer.from([flags, 0, 0, 0, 0])]);
  }
}
