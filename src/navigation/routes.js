export const Routes = {
  ONBOARDING: 'Onboarding',
  WELCOME: 'Welcome',
  RECOVERY_PHRASE: 'RecoveryPhrase',
  PHRASE_QUIZ: 'PhraseQuiz',
  IMPORT_WALLET: 'ImportWallet',
  IMPORT_REVIEW: 'ImportReview',
  PIN_SETUP: 'PinSetup',
  BIOMETRICS_SETUP: 'BiometricsSetup',

  TABS: 'Tabs',
  HOME: 'Home',
  MARKETS: 'Markets',
  TRADE: 'Trade',
  ACTIVITY: 'Activity',
  PROFILE: 'Profile',

  SEND: 'Send',
  SEND_REVIEW: 'SendReview',
  RECEIVE: 'Receive',
  SCANNER: 'Scanner',
  TRANSACTION_DETAIL: 'TransactionDetail',
  EXPLORER: 'Explorer',
  TOKEN_DETAIL: 'TokenDetail',
  PAIR_CHART: 'PairChart',
  ALERTS: 'Alerts',
  REDEEM: 'Redeem',
  SIGN_IN: 'SignIn',
  ACCOUNT: 'Account',
  WALLETS: 'Wallets',
  WALLET_DETAIL: 'WalletDetail',
  ADD_WALLET: 'AddWallet',
  BACKUP: 'Backup',
  REVEAL_SECRET: 'RevealSecret',
  CHANGE_PIN: 'ChangePin',
  ADDRESS_BOOK: 'AddressBook',
  APPROVALS: 'Approvals',
};

/** Closes every pushed screen and selects the tab `tabRoute`. */
export function navigateToTab(navigation, tabRoute, params) {
  navigation.navigate(Routes.TABS, { screen: tabRoute, params }, { pop: true });
}
