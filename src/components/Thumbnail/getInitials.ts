const LETTER_WITH_MARKS = /[\p{L}\p{N}]\p{M}*/u;

/** Returns the first letter or digit of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...remainingInitials] = name
    .split(/\s+/)
    .flatMap((word) => LETTER_WITH_MARKS.exec(word)?.[0] ?? []);
  return (firstInitial + (remainingInitials.at(-1) ?? '')).toUpperCase();
}
