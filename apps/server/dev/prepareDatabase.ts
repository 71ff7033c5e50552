// Runs before `tsx watch`, which keeps waiting after a failed start, so that an unreachable
// database ends `npm run dev` with its error.
import { runCommand } from '../src/runCommand.ts';
import { createDevDatabaseIfMissing } from './databases.ts';

await runCommand(createDevDatabaseIfMissing);
