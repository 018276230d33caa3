import { Body, Controller, Get, Patch } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { Returns } from '../common/route.decorators.js';
import { UserSchema, UserUpdateSchema, type UserUpdate } from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @Returns(UserSchema)
  getUser(@CurrentActor() actor: Actor) {
    return this.users.getUser(actor);
  }

  @Patch()
  @Returns(UserSchema)
  updateUser(@CurrentActor() actor: Actor, @Body({ schema: UserUpdateSchema }) body: UserUpdate) {
    return this.users.updateUser(actor, body);
  }
}
