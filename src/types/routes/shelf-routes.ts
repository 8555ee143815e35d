export type ShelfRoutes = {
  ArrangeBooks: { shelfId: string };
  ManageShelves: undefined;
  /** `shelfId` preselects the shelf whose theme is chosen. */
  Themes: { shelfId?: string } | undefined;
};
