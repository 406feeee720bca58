import { onDemand, type Screens } from '../navigation/screens';

const Account = onDemand(async () => (await import('./account/AccountScreen')).AccountScreen);

export const commonScreens = {
  Account,
  CounterAccount: Account,
  DeleteAccount: onDemand(async () => (await import('./account/DeleteAccountScreen')).DeleteAccountScreen),
  Invitation: onDemand(async () => (await import('./account/InvitationScreen')).InvitationScreen),
  SignIn: onDemand(async () => (await import('./sign-in/SignIn')).SignInScreen),
  Chat: onDemand(async () => (await import('./chat/ChatScreen')).CustomerChatScreen),
  CounterChat: onDemand(async () => (await import('./chat/ChatScreen')).CounterChatScreen),
  Notifications: onDemand(
    async () => (await import('./notifications/NotificationsScreen')).NotificationsScreen,
  ),
  Receipt: onDemand(async () => (await import('./receipts/ReceiptScreen')).ReceiptScreen),
} satisfies Partial<Screens>;
