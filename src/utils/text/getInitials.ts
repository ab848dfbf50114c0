/** Returns the upper-case first characters of the first two words of `name`. */
export function getInitials(name: string): string[] {
  const words = name.normalize().split(/\s+/).filter(Boolean);
  // Destructuring iterates by code point, so it does not split a surrogate pair.
  return words.slice(0, 2).map(([firstCharacter]) => firstCharacter.toUpperCase());
}
