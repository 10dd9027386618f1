const LONGEST_NAME = 40;

/** Why a trimmed name cannot be used, if it cannot. */
export function nameProblem(name: string): string | undefined {
  // Spreading counts an emoji once, where `length` would count it twice.
  const length = [...name].length;
  if (length === 0) return 'Type a name.';
  return length > LONGEST_NAME ? `Use at most ${LONGEST_NAME} characters. This has ${length}.` : undefined;
}

/** Names that read the same are the same, whatever their case, spacing, style of quotes or encoding of accents. */
export function isSameName(a: string, b: string): boolean {
  const fold = (name: string): string =>
    name
      .normalize('NFC')
      .trim()
      .replace(/\s+/g, ' ')
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .toLowerCase();
  return fold(a) === fold(b);
}
