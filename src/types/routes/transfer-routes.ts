export type TransferRoutes = {
  Import: undefined;
  Backup: undefined;
  /** Opens at launch when records are corrupt or missing. */
  Recovery: undefined;
};
