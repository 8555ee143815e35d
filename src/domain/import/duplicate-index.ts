import { type BookIdentity, getTitleAuthorKey, isSameBook } from '../books/duplicates';

/** Books with the same title and first author. One for each series number represents the rest. */
interface TitleGroup<Entry> {
  first: Entry;
  laterBySeriesNumber?: Map<number | null, Entry>;
}

/** Finds a duplicate in constant time, however many books share a title. */
export class DuplicateIndex<Entry extends BookIdentity> {
  private readonly entryByIsbn = new Map<string, Entry>();
  private readonly groupsWithIsbn = new Map<string, TitleGroup<Entry>>();
  private readonly groupsWithoutIsbn = new Map<string, TitleGroup<Entry>>();

  addEntry(entry: Entry): void {
    if (entry.isbn13 !== null) this.entryByIsbn.set(entry.isbn13, entry);
    const groups = entry.isbn13 === null ? this.groupsWithoutIsbn : this.groupsWithIsbn;
    const key = getTitleAuthorKey(entry);
    const group = groups.get(key);
    if (group === undefined) {
      groups.set(key, { first: entry });
      return;
    }
    group.laterBySeriesNumber ??= new Map();
    group.laterBySeriesNumber.set(entry.seriesNumber, entry);
  }

  findByIsbn(isbn13: string | null): Entry | undefined {
    return isbn13 === null ? undefined : this.entryByIsbn.get(isbn13);
  }

  findDuplicate(book: BookIdentity): Entry | undefined {
    const key = getTitleAuthorKey(book);
    return (
      this.findByIsbn(book.isbn13) ??
      findInGroup(this.groupsWithoutIsbn.get(key), book) ??
      findInGroup(this.groupsWithIsbn.get(key), book)
    );
  }
}

function findInGroup<Entry extends BookIdentity>(
  group: TitleGroup<Entry> | undefined,
  book: BookIdentity,
): Entry | undefined {
  if (group === undefined) return undefined;
  const { first, laterBySeriesNumber } = group;
  const candidates = [
    first,
    laterBySeriesNumber?.get(book.seriesNumber),
    laterBySeriesNumber?.get(null),
  ];
  return candidates.find((candidate) => candidate !== undefined && isSameBook(candidate, book));
}
