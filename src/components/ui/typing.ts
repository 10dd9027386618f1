/** Applies text that is still being typed. It returns false if the text was refused or had to be changed. */
type Commit = () => boolean;

// Tapping a button does not blur a field on a phone, so the field leaves its text here for the button to apply.
let waiting: Commit | undefined;

export function holdTyping(commit: Commit): void {
  waiting = commit;
}

export function isTyping(): boolean {
  return waiting !== undefined;
}

export function commitTyping(): boolean {
  const commit = waiting;
  waiting = undefined;
  return commit?.() ?? true;
}
