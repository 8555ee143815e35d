export type SharingRoutes = {
  Account: undefined;
  /** Returns to the previous screen once the reader is signed in. */
  SignIn: undefined;

  /** The reader's own links. `code` selects one, and defaults to the newest. */
  ShareShelf: { code?: string } | undefined;
  NewShare: undefined;
  /** With `code`, it shows the list of an existing link and does not offer to create one. */
  SharePreview: { shelfIds: string[]; code?: string };
  WishlistCard: undefined;

  /** The shelves that other people have shared with this phone. */
  SharedShelves: undefined;
  ShareCodeScanner: undefined;
  /** `code` can come from a deep link, so it is not validated. */
  SharedShelf: { code: string };
  SharedShelfScanner: { code: string };
  SharedShelfSearch: { code: string; query: string };
};
