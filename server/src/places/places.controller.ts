import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../common/route.decorators.js';
import {
  PlaceSchema,
  PlaceUpdateSchema,
  NewPlaceSchema,
  type PlaceUpdate,
  type NewPlace,
} from './places.schemas.js';
import { PlacesService } from './places.service.js';

@Controller('places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Post()
  @ReturnsCreated(PlaceSchema)
  createPlace(@CurrentActor() actor: Actor, @Body({ schema: NewPlaceSchema }) body: NewPlace) {
    return this.places.createPlace(actor, body);
  }

  @Patch(':id')
  @Returns(PlaceSchema)
  updatePlace(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: PlaceUpdateSchema }) body: PlaceUpdate,
  ) {
    return this.places.updatePlace(actor, id, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deletePlace(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.places.deletePlace(actor, id);
  }
}
