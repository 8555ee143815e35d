export type StatsRoutes = {
  Goals: undefined;
};
