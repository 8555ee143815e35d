export type SharingRoutes = {
  Account: undefined;
  ShareShelf: undefined;
  SharedShelves: undefined;
};
