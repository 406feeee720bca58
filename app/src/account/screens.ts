import { onDemand, type Screens } from '../navigation/screens';

export const accountScreens = {
  Account: onDemand(async () => (await import('./AccountScreen')).AccountScreen),
  CounterAccount: onDemand(async () => (await import('./AccountScreen')).AccountScreen),
  SignIn: onDemand(async () => (await import('../sign-in/SignIn')).SignInScreen),
} satisfies Partial<Screens>;
