import type { Planet } from '@moonline/domain';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../db/database.ts';
import { travelers } from '../db/schema.ts';

/** Does nothing if the traveler has already left `fromPlanet`. */
export async function updatePlanet(
  db: Database,
  travelerId: string,
  fromPlanet: Planet,
  toPlanet: Planet,
): Promise<void> {
  await db
    .update(travelers)
    .set({ planet: toPlanet, logCountAtPlanet: 0 })
    .where(and(eq(travelers.id, travelerId), eq(travelers.planet, fromPlanet)));
}
