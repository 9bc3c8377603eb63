/** A browser needs a fallback, for letters that a family lacks and until it has loaded. */
export function familyOf(name: string, generic: 'serif' | 'sans-serif'): string {
  return `${name}, ${generic}`;
}
