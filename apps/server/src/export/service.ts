import type { Traveler } from '../account/repository.ts';
import { getAccount } from '../account/service.ts';
import type { Dependencies } from '../dependencies.ts';
import { generateJson, getPhotoEntryName } from './json.ts';
import { generateMarkdown } from './markdown.ts';
import { iterateExportedLogs } from './repository.ts';
import { createZipStream, type ZipArchive } from './zipStream.ts';

async function addEntries(
  { db, photoStore }: Dependencies,
  traveler: Traveler,
  archive: ZipArchive,
): Promise<void> {
  await archive.addText('logs.json', generateJson(traveler, iterateExportedLogs(db, traveler.id)));
  await archive.addText(
    'logs.md',
    generateMarkdown(traveler, iterateExportedLogs(db, traveler.id)),
  );

  const missingPhotoLines: string[] = [];
  for await (const { photoId } of iterateExportedLogs(db, traveler.id)) {
    if (photoId) {
      const bytes = await photoStore.readPhoto(photoId);
      if (bytes) {
        await archive.addBytes(getPhotoEntryName(photoId), bytes);
      } else {
        missingPhotoLines.push(`${getPhotoEntryName(photoId)}\n`);
      }
    }
  }
  // One lost file must neither block the export of the rest nor go unmentioned.
  if (missingPhotoLines.length > 0) {
    await archive.addText('missing-photos.txt', missingPhotoLines);
  }
}

export async function exportAccount(
  dependencies: Dependencies,
  viewerId: string,
): Promise<ReadableStream<Uint8Array>> {
  await dependencies.rateLimiter.consume('exportAccount', viewerId);
  const traveler = await getAccount(dependencies.db, viewerId);
  return createZipStream(
    (archive) => addEntries(dependencies, traveler, archive),
    (error) => dependencies.logger.warn({ error }, 'Export ended before its last entry'),
  );
}
