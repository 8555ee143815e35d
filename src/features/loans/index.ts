import { SHEET_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { LendBookScreen } from './screens/lend-book-screen';
import { LoansScreen } from './screens/loans-screen';

export { LoanSection } from './components/loan-section';

export const loanScreens = {
  LendBook: { screen: LendBookScreen, options: SHEET_SCREEN_OPTIONS },
  Loans: { screen: LoansScreen },
} satisfies ScreenConfigs;
