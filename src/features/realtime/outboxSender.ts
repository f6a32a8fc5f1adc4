import type { LocalPhoto, PhotoStore } from '@/lib/device/types';
import { ApiError } from '@/lib/errors';
import { uploadPhoto } from '@/services/photos';
import type { Socket } from '@/services/socket';
import { recordSendFailure, useOutboxStore, type OutboxMessage } from '@/stores/outboxStore';

const RESEND_INTERVAL_MS = 5000;

/**
 * Sends the queued messages of `senderId` one at a time, which preserves their order. A message is
 * sent again until it is acknowledged or has failed. Returns the function that stops the sender.
 */
export function startOutboxSender(
  socket: Socket,
  senderId: string,
  photoStore: PhotoStore,
): () => void {
  const uploadedPhotoIds = new Set<string>();
  let isStopped = false;
  let resendTimer: ReturnType<typeof setTimeout> | undefined;

  function isSending(messageId: string): boolean {
    return !isStopped && useOutboxStore.getState().sendingId === messageId;
  }

  async function uploadMessagePhoto(messageId: string, photo: LocalPhoto): Promise<boolean> {
    if (uploadedPhotoIds.has(photo.id)) return true;
    try {
      await uploadPhoto(photo.id, photoStore.getPhotoUri(photo), (uploadProgress) => {
        if (isSending(messageId)) useOutboxStore.setState({ uploadProgress });
      });
      uploadedPhotoIds.add(photo.id);
      return true;
    } catch (error) {
      recordSendFailure(messageId, error instanceof ApiError ? error.code : 'invalid_photo');
      return false;
    }
  }

  async function sendMessage(message: OutboxMessage): Promise<void> {
    const { id, threadId, text, photo } = message;
    const isReady = !photo || (await uploadMessagePhoto(id, photo));
    if (!isSending(id)) return;
    resendTimer = setTimeout(() => sendMessage(message), RESEND_INTERVAL_MS);
    if (isReady) socket.sendFrame({ type: 'message.send', id, threadId, text, photoId: photo?.id });
  }

  function sendNextMessage(): void {
    const { messages, sendingId } = useOutboxStore.getState();
    if (sendingId) return;
    clearTimeout(resendTimer);
    const nextMessage = messages.find(
      (message) => message.senderId === senderId && !message.errorCode,
    );
    if (!nextMessage) return;
    useOutboxStore.setState({ sendingId: nextMessage.id, uploadProgress: 0 });
    void sendMessage(nextMessage);
  }

  const unsubscribe = useOutboxStore.subscribe(sendNextMessage);
  sendNextMessage();

  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(resendTimer);
    useOutboxStore.setState({ sendingId: null });
  };
}
