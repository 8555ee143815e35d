export type ShelfRoutes = {
  Themes: undefined;
};
