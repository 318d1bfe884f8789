import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { LegalScreen } from '../screens/account/LegalScreen';
import { PasskeysScreen } from '../screens/account/PasskeysScreen';
import { VerificationScreen } from '../screens/account/VerificationScreen';
import { YourDataScreen } from '../screens/account/YourDataScreen';
import type { AccountParamList } from './AccountParamList';
import type { ScreenTable } from './screenTable';

export const accountScreens: ScreenTable<AccountParamList> = {
  Verification: VerificationScreen,
  Passkeys: PasskeysScreen,
  YourData: YourDataScreen,
  DeleteAccount: DeleteAccountScreen,
  Legal: LegalScreen,
};
