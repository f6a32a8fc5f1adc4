import type { PhotoStore } from '@/lib/device/types';
import { useDraftStore } from '@/stores/draftStore';
import { useOutboxStore } from '@/stores/outboxStore';

function listUnsentPhotoIds(): string[] {
  const drafts = Object.values(useDraftStore.getState().drafts);
  return [...drafts, ...useOutboxStore.getState().messages].flatMap(({ photo }) => photo?.id ?? []);
}

/** Deletes each photo once no draft or queued message has it. Returns the function that stops this. */
export function startPhotoCleanup(photoStore: PhotoStore): () => void {
  let photoIds = listUnsentPhotoIds();

  function deleteUnusedPhotos(): void {
    const previousIds = photoIds;
    photoIds = listUnsentPhotoIds();
    for (const photoId of previousIds) {
      if (!photoIds.includes(photoId)) photoStore.deletePhoto(photoId);
    }
  }

  const unsubscribeFromDrafts = useDraftStore.subscribe(deleteUnusedPhotos);
  const unsubscribeFromOutbox = useOutboxStore.subscribe(deleteUnusedPhotos);
  return () => {
    unsubscribeFromDrafts();
    unsubscribeFromOutbox();
  };
}
