export function generateRandomText(alphabet: string, length: number): string {
  const pickCharacter = (): string => alphabet.charAt(Math.floor(Math.random() * alphabet.length));
  return Array.from({ length }, pickCharacter).join('');
}

export function generateRandomId(): string {
  return generateRandomText('0123456789abcdef', 32);
}
