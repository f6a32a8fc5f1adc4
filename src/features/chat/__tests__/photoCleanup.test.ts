import { EMPTY_DRAFT, updateDraft } from '@/stores/draftStore';
import { enqueueMessage, useOutboxStore } from '@/stores/outboxStore';

import { startPhotoCleanup } from '../photoCleanup';

const photo = { id: 'photo', uri: 'file:///photo.jpg', width: 4, height: 3 };
const photoStore = { savePhoto: jest.fn(), getPhotoUri: jest.fn(), deletePhoto: jest.fn() };
let stopCleanup: () => void;

function sendDraft() {
  enqueueMessage({ threadId: 'thread', senderId: 'sender', text: '', photo });
  updateDraft('thread', EMPTY_DRAFT);
}

beforeEach(() => {
  photoStore.deletePhoto.mockClear();
  useOutboxStore.setState({ messages: [] });
  updateDraft('thread', { photo });
  stopCleanup = startPhotoCleanup(photoStore);
});

afterEach(() => stopCleanup());

test('a photo that is removed from its draft is deleted', () => {
  updateDraft('thread', { photo: undefined });

  expect(photoStore.deletePhoto).toHaveBeenCalledWith(photo.id);
});

test('a photo that moves from its draft to the outbox is kept', () => {
  sendDraft();

  expect(photoStore.deletePhoto).not.toHaveBeenCalled();
});

test('a photo that leaves the outbox is deleted', () => {
  sendDraft();

  useOutboxStore.setState({ messages: [] });

  expect(photoStore.deletePhoto).toHaveBeenCalledWith(photo.id);
});
