/** Returns a function that gives `prefix` and a sequence number, padded to `digitCount`. */
export function createIdGenerator(prefix: string, digitCount = 1): () => string {
  let idCount = 0;
  return () => {
    idCount += 1;
    return prefix + String(idCount).padStart(digitCount, '0');
  };
}

/** Its ids are as long as a UUID, so that a benchmark serializes records of their real size. */
export function createUuidGenerator(): () => string {
  return createIdGenerator('00000000-0000-4000-8000-', 12);
}
