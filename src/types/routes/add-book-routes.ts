export type AddBookRoutes = {
  /** `shelfId` preselects the status or the custom shelf. */
  AddBook: { shelfId?: string } | undefined;
  EditBook: { bookId: string };
  PendingIsbns: undefined;
};
