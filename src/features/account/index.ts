import type { ScreenConfigs } from '@/types/navigation';

import { SignInScreen } from './screens/sign-in-screen';

export { useAccountSession } from './hooks/use-account-session';
export { useAuthorizedRequest } from './hooks/use-authorized-request';
export { useDeleteUploadedImage } from './hooks/use-uploaded-images';

export const accountScreens = {
  SignIn: { screen: SignInScreen },
} satisfies ScreenConfigs;
