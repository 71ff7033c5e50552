import { describeJson, describeJsonBody, describeResponses } from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { LaunchVoyageRequestSchema, VoyageSchema } from './schemas.ts';
import { getVoyage, launchVoyage } from './service.ts';

export const voyageRoutes = createRouter();

voyageRoutes.openapi(
  {
    operationId: 'getVoyage',
    method: 'get',
    path: '/voyage',
    responses: describeResponses({ 200: describeJson(VoyageSchema, "The viewer's progress.") }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    return sendJson(context, VoyageSchema, await getVoyage(dependencies.db, viewer.id));
  },
);

voyageRoutes.openapi(
  {
    operationId: 'launchVoyage',
    method: 'post',
    path: '/voyage/launch',
    request: { body: describeJsonBody(LaunchVoyageRequestSchema) },
    responses: describeResponses({
      200: describeJson(VoyageSchema, 'The viewer has left `fromPlanet`, now or earlier.'),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const { fromPlanet } = context.req.valid('json');
    const voyage = await launchVoyage(dependencies.db, viewer.id, fromPlanet);
    return sendJson(context, VoyageSchema, voyage);
  },
);
