import { onDemand, type Screens } from '../../navigation/screens';

export const boardScreens = {
  Board: onDemand(async () => (await import('./BoardScreen')).BoardScreen),
  CounterOrder: onDemand(async () => (await import('../order/CounterOrderScreen')).CounterOrderScreen),
  Proposal: onDemand(async () => (await import('../proposal/ProposalScreen')).ProposalScreen),
  CuttingList: onDemand(async () => (await import('../cutting/CuttingListScreen')).CuttingListScreen),
} satisfies Partial<Screens>;
