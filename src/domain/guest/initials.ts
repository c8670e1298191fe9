/** "HM" for "Hélène Martin". One letter for a script with no capitals, such as Arabic or Chinese. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? "");
  const [first = ""] = letters;
  const hasCase = first.toUpperCase() !== first.toLowerCase();
  return (
    hasCase && letters.length > 1 ? first + letters[letters.length - 1] : first
  ).toUpperCase();
}
