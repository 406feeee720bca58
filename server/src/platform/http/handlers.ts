import type { OperationName, Operations, OutputOf, ValidInputOf } from '@butcher/core/contract/operations';
import type { FastifyReply } from 'fastify';
import type { Caller } from '../db/database.ts';
import type { EncodedJson } from '../db/encoded-json.ts';
import type { Services } from '../services.ts';

export interface PublicContext extends Services {
  caller: Caller | null;
  callerAddress: string;
  reply: FastifyReply;
}

export interface Context extends PublicContext {
  caller: Caller;
}

export type Answer<Output> = { [Key in keyof Output]: Output[Key] | EncodedJson<Output[Key]> };

export type Handler<Name extends OperationName> = (
  input: ValidInputOf<Name>,
  context: Operations[Name]['access'] extends 'public' ? PublicContext : Context,
) => Promise<Answer<OutputOf<Name>>>;

/** One handler for each operation of a group of the contract. */
export type Handlers<Group> = { [Name in keyof Group & OperationName]: Handler<Name> };
