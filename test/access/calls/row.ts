import type { InputOf, OperationName } from '@butcher/core/contract/operations';
import type { Person } from '../../support/people.ts';
import type { Role, Scene } from '../cast.ts';

export interface Row<Name extends OperationName = OperationName> {
  /** A party to the scene comes first. */
  allowed: readonly Role[];
  /** Brings the scene to where `caller` can make the call, and gives its input with every optional field. */
  input: (scene: Scene, caller: Person) => Promise<InputOf<Name>> | InputOf<Name>;
  /** What other accounts are told, if not `not_allowed`. Whatever it is, nothing may change. */
  refusal?: string;
}

export type Rows = { [Name in OperationName]?: Row<Name> };

export const nothing = () => ({});

export const inShop =
  <Fields extends object>(fields?: Fields) =>
  ({ shop }: Scene) => ({ shopId: shop.id, ...fields! });
