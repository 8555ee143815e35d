/** An error as an Expo module throws it. */
export function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}
