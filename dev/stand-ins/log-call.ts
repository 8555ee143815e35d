/** The preview has no lock screen, so the stand-ins that need one print each call to the console. */
export function logCall(name: string, ...parameters: unknown[]): Promise<void> {
  console.info(name, ...parameters);
  return Promise.resolve();
}
