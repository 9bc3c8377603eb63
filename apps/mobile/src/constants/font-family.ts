/** A phone falls back to its own fonts for letters that a family lacks. */
export function familyOf(name: string, _generic: 'serif' | 'sans-serif'): string {
  return name;
}
