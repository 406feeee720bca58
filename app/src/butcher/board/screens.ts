import { onDemand, type Screens } from '../../navigation/screens';

export const boardScreens = {
  Board: onDemand(async () => (await import('../on-demand')).BoardScreen),
  CounterOrder: onDemand(async () => (await import('../on-demand')).CounterOrderScreen),
  Proposal: onDemand(async () => (await import('../on-demand')).ProposalScreen),
  CuttingList: onDemand(async () => (await import('../on-demand')).CuttingListScreen),
} satisfies Partial<Screens>;
