/** Turns `Last, First` into `First Last`, and `Last, First, Jr.` into `First Last Jr.`. */
export function reorderInvertedName(name: string): string {
  const [lastName, firstName, ...suffixes] = name.split(',').map((part) => part.trim());
  return [firstName, lastName, ...suffixes].filter(Boolean).join(' ');
}
