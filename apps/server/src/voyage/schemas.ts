import { z } from '@hono/zod-openapi';
import { PLANETS } from '@moonline/domain';

const PlanetSchema = z.enum(PLANETS).openapi('Planet');

export const VoyageSchema = z
  .object({
    planet: PlanetSchema,
    logCountAtPlanet: z.int(),
    launchThreshold: z.int().nullable().describe('Null at the final stage.'),
    totalLogCount: z.int(),
    canLaunch: z.boolean(),
  })
  .openapi('Voyage');
export type Voyage = z.infer<typeof VoyageSchema>;

export const LaunchVoyageRequestSchema = z
  .object({ fromPlanet: PlanetSchema })
  .openapi('LaunchVoyageRequest');
