import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getFixturePath(relativePath: string) {
  return path.join(__dirname, 'fixtures', relativePath);
}

export function readFixtureBytes(relativePath: string) {
  return new Uint8Array(readFileSync(getFixturePath(relativePath)));
}

/** Decodes the file as the file picker does. */
export function readFixtureText(relativePath: string) {
  return new TextDecoder().decode(readFixtureBytes(relativePath));
}
