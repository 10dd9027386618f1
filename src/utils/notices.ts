import { createStore } from 'zustand/vanilla';

const SHORTEST_MS = 3000;
const MS_PER_CHARACTER = 70;

/** The messages that the toast is showing. Any layer can add one. */
export const notices = createStore<{ messages: string[] }>(() => ({ messages: [] }));

export function showNotice(message: string): void {
  if (notices.getState().messages.includes(message)) return;
  notices.setState(({ messages }) => ({ messages: [...messages, message] }));
  setTimeout(
    () => notices.setState(({ messages }) => ({ messages: messages.filter((each) => each !== message) })),
    Math.max(SHORTEST_MS, message.length * MS_PER_CHARACTER),
  );
}
