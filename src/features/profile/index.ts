import type { ScreenConfigs } from '@/types/navigation';

import { PrivacyScreen } from './screens/privacy-screen';

export { ProfileScreen } from './screens/profile-screen';

export const profileScreens = {
  Privacy: { screen: PrivacyScreen },
} satisfies ScreenConfigs;
