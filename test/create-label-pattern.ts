/** Matches an accessibility label whose first comma-separated part is `name`. */
export function createLabelPattern(name: string) {
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}, `);
}
