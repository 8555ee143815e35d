export type TransferRoutes = {
  Import: undefined;
  Backup: undefined;
};
