import { onDemand, type Screens } from '../navigation/screens';

const Account = onDemand(async () => (await import('./AccountScreen')).AccountScreen);

export const accountScreens = {
  Account,
  CounterAccount: Account,
  DeleteAccount: onDemand(async () => (await import('./DeleteAccountScreen')).DeleteAccountScreen),
  SignIn: onDemand(async () => (await import('../sign-in/SignIn')).SignInScreen),
} satisfies Partial<Screens>;
