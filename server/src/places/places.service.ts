import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { lockOwnedRow } from '../access/ownership.js';
import type { Actor } from '../auth/actor.js';
import { contexts, places } from '../database/schema/index.js';
import { WriteService } from '../sync/write.service.js';
import type { NewPlace, PlaceUpdate } from './places.schemas.js';

@Injectable()
export class PlacesService {
  constructor(private readonly writes: WriteService) {}

  createPlace(actor: Actor, place: NewPlace) {
    return this.writes.runAndLoad(actor, 'place', place.id, async (write) => {
      await write.db.insert(places).values({ ...place, ownerId: write.userId });
      write.markChanged('place', place.id);
    });
  }

  updatePlace(actor: Actor, id: string, changes: PlaceUpdate) {
    return this.writes.runAndLoad(actor, 'place', id, async (write) => {
      const place = await lockOwnedRow(write, places, id);
      await write.db
        .update(places)
        .set({ ...place, ...changes })
        .where(eq(places.id, id));
      write.markChanged('place', id);
    });
  }

  /** The contexts of the place stay, with their tasks, and lose their `placeId`. */
  deletePlace(actor: Actor, id: string) {
    return this.writes.run(actor, async (write) => {
      await lockOwnedRow(write, places, id);
      const unlinkedContexts = await write.db
        .update(contexts)
        .set({ placeId: null })
        .where(eq(contexts.placeId, id))
        .returning({ id: contexts.id });
      for (const context of unlinkedContexts) write.markChanged('context', context.id);
      await write.db.delete(places).where(eq(places.id, id));
      write.markChanged('place', id);
    });
  }
}
