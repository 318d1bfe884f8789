export type AccountParamList = {
  Verification: undefined;
  Passkeys: undefined;
  YourData: undefined;
  DeleteAccount: undefined;
  Legal: { page: 'terms' | 'privacy' };
};
