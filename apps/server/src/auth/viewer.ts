import { ApiError } from '../http/apiError.ts';

/** The traveler behind an authenticated request or socket. */
export interface Viewer {
  id: string;
  code: string;
  sessionId: string;
  isBanned: boolean;
}

export function assertNotBanned(viewer: Viewer): void {
  if (viewer.isBanned) {
    throw new ApiError('traveler_banned', 'the viewer is banned and can write only private logs');
  }
}
