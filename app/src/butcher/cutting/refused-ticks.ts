// A refused tick holds nothing to send again, so only its reason is kept, and only while the app runs.
import type { Tick } from '@butcher/core/contract/cutting';
import type { ApiError } from '@butcher/core/contract/errors';
import { create } from 'zustand';

type AboutPortion = Pick<Tick, 'orderId' | 'lineId' | 'part'>;

const keyOf = ({ orderId, lineId, part }: AboutPortion): string => `${orderId} ${lineId} ${part}`;

const useRefusals = create<Partial<Record<string, ApiError>>>(() => ({}));

export const useRefusalOf = (portion: AboutPortion): ApiError | undefined =>
  useRefusals((refusals) => refusals[keyOf(portion)]);

export const setRefusalOf = (portion: AboutPortion, refusal: ApiError | undefined): void =>
  useRefusals.setState({ [keyOf(portion)]: refusal });

export const forgetRefusals = (): void => useRefusals.setState({}, true);
