// Preloaded into the test server, so that its clock equals that of its database.
import { shiftDate } from './clock.ts';

shiftDate(Number(process.env.DATABASE_CLOCK_OFFSET_MS));
