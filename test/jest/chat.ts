import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { createThread } from '../fixtures/chat';

/** Creates a thread and opens it as its performer. */
export async function renderThread() {
  const thread = await createThread();
  const app = await renderApp({ account: thread.performer, path: thread.path });
  await screen.findByText('Application sent');
  return { ...thread, ...app };
}

export function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export function sendText(text: string) {
  typeMessage(text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

/** Returns the texts of the rendered bubbles, oldest first. */
export function listRenderedTexts() {
  return screen
    .queryAllByTestId('message-text')
    .map((element) => element.children.join(''))
    .reverse();
}
