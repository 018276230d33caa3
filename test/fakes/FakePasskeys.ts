import type { PasskeyError, PasskeyService } from '../../src/services/passkeys';

export class FakePasskeys implements PasskeyService {
  outcome: 'success' | 'cancellation' | PasskeyError = 'success';

  isSupported() {
    return true;
  }

  createCredential() {
    return this.settleRequest({
      id: 'credential',
      response: { clientDataJSON: 'client', attestationObject: 'attestation' },
    });
  }

  getAssertion() {
    return this.settleRequest({
      id: 'credential',
      response: { clientDataJSON: 'client', authenticatorData: 'data', signature: 'signature' },
    });
  }

  private async settleRequest<Result>(result: Result): Promise<Result | null> {
    if (this.outcome instanceof Error) {
      throw this.outcome;
    }
    return this.outcome === 'success' ? result : null;
  }
}
