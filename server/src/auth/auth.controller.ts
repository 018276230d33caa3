import { Body, Controller, Delete, Ip, Post } from '@nestjs/common';
import { ReturnsCreated, ReturnsNoContent } from '../common/route.decorators.js';
import { CurrentActor, type SessionActor } from './actor.js';
import {
  NewSessionSchema,
  NewSignInCodeSchema,
  SessionSchema,
  type NewSession,
  type NewSignInCode,
} from './auth.schemas.js';
import { Public } from './public.decorator.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('codes')
  @Public()
  @ReturnsNoContent()
  createSignInCode(
    @Body({ schema: NewSignInCodeSchema }) body: NewSignInCode,
    @Ip() ipAddress: string,
  ) {
    return this.signIn.createSignInCode(body, ipAddress);
  }

  @Post('sessions')
  @Public()
  @ReturnsCreated(SessionSchema)
  createSession(@Body({ schema: NewSessionSchema }) body: NewSession) {
    return this.signIn.signIn(body);
  }

  @Delete('sessions/current')
  @ReturnsNoContent()
  deleteSession(@CurrentActor() actor: SessionActor) {
    return this.sessions.deleteSession(actor);
  }
}
