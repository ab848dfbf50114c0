/** Returns the upper-case first characters of the first and the last word of `name`. */
export function getInitials(name: string): string[] {
  const words = name.normalize().split(/\s+/).filter(Boolean);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  // Destructuring iterates by code point, so it does not split a surrogate pair.
  return outerWords.map(([firstCharacter]) => firstCharacter.toUpperCase());
}
