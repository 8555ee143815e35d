/** The impure inputs of a change, which the store supplies so that domain functions stay pure. */
export interface ChangeContext {
  now: Date;
  createId: () => string;
}
