import type { AccountParamList } from './AccountParamList';
import type { ScreenTable } from './screenTable';

export const accountScreens: ScreenTable<AccountParamList> = {
  Verification: () => null, // SEAM accounts
  Passkeys: () => null, // SEAM accounts
  YourData: () => null, // SEAM accounts
  DeleteAccount: () => null, // SEAM accounts
  Legal: () => null, // SEAM accounts
};
