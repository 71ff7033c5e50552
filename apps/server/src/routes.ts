import { accountRoutes } from './account/routes.ts';
import { authRoutes } from './auth/routes.ts';
import { blockRoutes } from './blocks/routes.ts';
import { commentRoutes } from './comments/routes.ts';
import { exportRoutes } from './export/routes.ts';
import { feedRoutes } from './feed/routes.ts';
import { friendshipRoutes } from './friendships/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { authenticateRequest } from './http/authentication.ts';
import { createRouter } from './http/router.ts';
import { likeRoutes } from './likes/routes.ts';
import { logRoutes } from './logs/routes.ts';
import { mediaRoutes } from './media/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { pushRoutes } from './push/routes.ts';
import { recordRoutes } from './records/routes.ts';
import { reportRoutes } from './reports/routes.ts';
import { saveRoutes } from './saves/routes.ts';
import { voyageRoutes } from './voyage/routes.ts';

export const apiRoutes = createRouter();

apiRoutes.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', {
  type: 'http',
  scheme: 'bearer',
});

apiRoutes
  .route('/', healthRoutes)
  .route('/', authRoutes)
  // Every route below this line requires a session.
  .use(authenticateRequest)
  .route('/', accountRoutes)
  .route('/', exportRoutes)
  .route('/', pushRoutes)
  .route('/', logRoutes)
  .route('/', likeRoutes)
  .route('/', saveRoutes)
  .route('/', commentRoutes)
  .route('/', feedRoutes)
  .route('/', recordRoutes)
  .route('/', mediaRoutes)
  .route('/', voyageRoutes)
  .route('/', friendshipRoutes)
  .route('/', blockRoutes)
  .route('/', reportRoutes)
  .route('/', notificationRoutes);

export const openApiDocument = apiRoutes.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Moonline API', version: '1.0.0' },
  security: [{ sessionToken: [] }],
});
