import { writeFile } from 'node:fs/promises';

import { openApiDocument } from '../src/routes.ts';

await writeFile('openapi.json', `${JSON.stringify(openApiDocument, null, 2)}\n`);
