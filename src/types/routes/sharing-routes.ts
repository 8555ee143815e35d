export type SharingRoutes = {
  Account: undefined;
  /** Returns to the previous screen once the reader is signed in. */
  SignIn: undefined;
  UploadedImages: undefined;

  /** The reader's own links. `code` selects one, and defaults to the newest. */
  ShareShelf: { code?: string } | undefined;
  NewShare: undefined;
  /** `isShared` shows the list of an existing link, without the button that creates one. */
  SharePreview: { shelfIds: string[]; isShared: boolean };
  WishlistCard: undefined;

  /** The shelves that other people have shared with this phone. */
  SharedShelves: undefined;
  ShareCodeScanner: undefined;
  /** `code` can come from a deep link, so it is not validated. */
  SharedShelf: { code: string };
  SharedShelfScanner: { code: string };
  SharedShelfSearch: { code: string };
};
