import { onDemand, type Screens } from '../../navigation/screens';

export const boardScreens = {
  Board: onDemand(async () => (await import('./BoardScreen')).BoardScreen),
  CounterOrder: onDemand(async () => (await import('../order/CounterOrderScreen')).CounterOrderScreen),
  Proposal: onDemand(async () => (await import('../proposal/ProposalScreen')).ProposalScreen),
} satisfies Partial<Screens>;
