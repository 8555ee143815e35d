import type { ScreenConfigs } from '@/types/navigation';

import { AccountScreen } from './screens/account-screen';
import { SignInScreen } from './screens/sign-in-screen';
import { UploadedImagesScreen } from './screens/uploaded-images-screen';

export { useAccountSession } from './hooks/use-account-session';
export { useAccountShares } from './hooks/use-account-shares';
export { useAuthorizedRequest } from './hooks/use-authorized-request';
export { useStopSharing } from './hooks/use-stop-sharing';
export { useDeleteUploadedImage } from './hooks/use-uploaded-images';

export const accountScreens = {
  Account: { screen: AccountScreen },
  SignIn: { screen: SignInScreen },
  UploadedImages: { screen: UploadedImagesScreen },
} satisfies ScreenConfigs;
