export type TransferRoutes = {
  Import: undefined;
  Backup: undefined;
  /** Opens at launch when records are damaged or missing. */
  Recovery: undefined;
};
