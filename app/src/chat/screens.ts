import { onDemand, type Screens } from '../navigation/screens';

export const chatScreens = {
  Chat: onDemand(async () => (await import('./ChatScreen')).CustomerChatScreen),
  CounterChat: onDemand(async () => (await import('./ChatScreen')).CounterChatScreen),
} satisfies Partial<Screens>;
