import type { ScreenConfigs } from '@/types/navigation';

import { MissingDetailsScreen } from './screens/missing-details-screen';

export { MissingDetailsOffer } from './components/missing-details-offer';

export const missingDetailsScreens = {
  MissingDetails: { screen: MissingDetailsScreen },
} satisfies ScreenConfigs;
