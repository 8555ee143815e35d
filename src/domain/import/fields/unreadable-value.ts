/** What a field's parser returns for a cell that it cannot read. The row gets a warning. */
export class UnreadableValue {
  /** `cause` follows the quoted cell in a sentence for the reader: “abc” isn't a date. */
  constructor(readonly cause: string) {}
}

/** Null means that the cell states the absence of a value, as a rating of 0 does. */
export type ParseResult<Value> = Value | null | UnreadableValue;
