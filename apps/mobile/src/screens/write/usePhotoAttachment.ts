import { useEffect, useEffectEvent } from 'react';

import { importPhoto, pickPhoto } from '../../application/photos';
import { useRuntime } from '../../application/runtimeContext';
import { useAction, type Action } from '../../components/useAction';
import { runInBackground } from '../../logger';
import type { LocalPhoto } from '../../services/photoService';

/** Picks and imports a photo. It also finishes a pick that Android interrupted with a restart. */
export function usePhotoAttachment(onAttached: (photo: LocalPhoto) => void): Action {
  const runtime = useRuntime();
  const attachment = useAction(async (pendingUri?: string) => {
    const sourceUri = pendingUri ?? (await pickPhoto(runtime));
    if (sourceUri) {
      onAttached(await importPhoto(runtime, sourceUri));
    }
  });

  const attachPendingPhoto = useEffectEvent(async () => {
    const pendingUri = await runtime.services.photos.getPendingPhoto();
    if (pendingUri) {
      await attachment.run(pendingUri);
    }
  });
  useEffect(() => runInBackground('attachPendingPhoto', attachPendingPhoto()), []);

  return attachment;
}
