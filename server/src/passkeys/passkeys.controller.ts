import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { SessionSchema } from '../auth/auth.schemas.js';
import { Public } from '../auth/public.decorator.js';
import {
  IdParam,
  ReturnsCreated,
  ReturnsList,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import {
  NewPasskeySessionSchema,
  PasskeyAttestationSchema,
  PasskeyCreationOptionsSchema,
  PasskeyRequestOptionsSchema,
  PasskeySchema,
  type NewPasskeySession,
  type PasskeyAttestation,
} from './passkeys.schemas.js';
import { PasskeysService } from './passkeys.service.js';

@Controller()
export class PasskeysController {
  constructor(private readonly passkeys: PasskeysService) {}

  @Post('passkeys/options')
  @ReturnsCreated(PasskeyCreationOptionsSchema)
  createPasskeyCreationOptions(@CurrentActor() actor: Actor) {
    return this.passkeys.createCreationOptions(actor);
  }

  @Post('passkeys')
  @ReturnsCreated(PasskeySchema)
  createPasskey(
    @CurrentActor() actor: Actor,
    @Body({ schema: PasskeyAttestationSchema }) body: PasskeyAttestation,
  ) {
    return this.passkeys.createPasskey(actor, body);
  }

  @Get('passkeys')
  @ReturnsList(PasskeySchema)
  listPasskeys(@CurrentActor() actor: Actor) {
    return this.passkeys.listPasskeys(actor);
  }

  @Delete('passkeys/:id')
  @ReturnsNoContent()
  deletePasskey(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.passkeys.deletePasskey(actor, id);
  }

  @Post('auth/passkey-options')
  @Public()
  @ReturnsCreated(PasskeyRequestOptionsSchema)
  createPasskeyRequestOptions() {
    return this.passkeys.createRequestOptions();
  }

  @Post('auth/passkey-sessions')
  @Public()
  @ReturnsCreated(SessionSchema)
  createPasskeySession(@Body({ schema: NewPasskeySessionSchema }) body: NewPasskeySession) {
    return this.passkeys.signIn(body);
  }
}
