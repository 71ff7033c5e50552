import type { Visibility } from '@moonline/domain';

import type { SeedPhotoName } from './photos.ts';
import type { SeedCode } from './travelers.ts';

export interface SeedLog {
  author: SeedCode;
  text: string;
  /** Public by default. */
  visibility?: Visibility;
  /** A public log without an observer is veiled. */
  observer?: SeedCode;
  likeCount?: number;
  savedBy?: SeedCode;
  comments?: [author: SeedCode, text: string][];
  photo?: [name: SeedPhotoName, description: string];
  musicUrl?: string;
}

export interface DiaryEntry extends Omit<SeedLog, 'author'> {
  daysAgo: number;
  /** Private by default. */
  visibility?: Visibility;
}

export const MUSIC_URLS = {
  clairDeLune: 'https://www.youtube.com/watch?v=CvFH_6DNRCY',
  gymnopedie: 'https://www.youtube.com/watch?v=S-Xm7s9eGxU',
  nocturne: 'https://www.youtube.com/watch?v=9E6b3swbnWg',
};
