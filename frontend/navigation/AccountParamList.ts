import type { LegalPage } from '@audio-dating/contracts/legal';

export type AccountParamList = {
  Verification: undefined;
  Passkeys: undefined;
  YourData: undefined;
  DeleteAccount: undefined;
  Legal: { page: LegalPage };
};
