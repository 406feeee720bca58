import { randomUUID } from 'node:crypto';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Transaction } from '../platform/db/database.ts';
import { insertRow, precompile, query, updateRow } from '../platform/db/statements.ts';
import { after, SECOND } from '../platform/time/durations.ts';
import { ENTRY_COLUMNS, nextStep, type LedgerEntry, type MoneyGoal, type Step } from './ledger.ts';
import { isByCard, type Parties, type PaymentOperation } from './operation.ts';

/** Until then the request that began an operation is trusted to finish it. */
const RECOVERY_DELAY = 15 * SECOND;

type CardDetails = Pick<PaymentOperation, 'id' | 'methodToken' | 'language' | 'intent'>;
type Ending = Pick<PaymentOperation, 'status'> & Partial<Pick<PaymentOperation, 'paymentRef' | 'failure'>>;

const selectBooks = precompile(({ orderId }: { orderId: string }) =>
  query.selectNoFrom([
    jsonArrayFrom(
      query.selectFrom('ledger').select(ENTRY_COLUMNS).where('orderId', '=', orderId).orderBy('id'),
    ).as('entries'),
    jsonArrayFrom(query.selectFrom('paymentOperations').selectAll().where('orderId', '=', orderId)).as(
      'operations',
    ),
  ]),
);

/** One order's ledger and its operation in flight, inside a transaction that holds the order's lock. */
export class Books {
  readonly entries: LedgerEntry[];
  /** As they stood when the books were opened. */
  readonly earlierOperations: readonly PaymentOperation[];
  inFlight: PaymentOperation | undefined;
  /** What this transaction leaves to be sent to the gateway once it has committed. */
  toSend: PaymentOperation | undefined;
  #hasRefusedRefund: boolean;
  readonly #tx: Transaction;
  readonly #now: Date;

  static async open(tx: Transaction, orderId: string, now: Date): Promise<Books> {
    const [{ entries, operations } = { entries: [], operations: [] }] = await tx.run(
      selectBooks({ orderId }),
    );
    const dated = operations.map(({ createdAt, dueAt, endedAt, ...operation }) => ({
      ...operation,
      createdAt: new Date(createdAt),
      dueAt: dueAt ? new Date(dueAt) : null,
      endedAt: endedAt ? new Date(endedAt) : null,
    }));
    return new Books(tx, now, entries, dated);
  }

  private constructor(tx: Transaction, now: Date, entries: LedgerEntry[], operations: PaymentOperation[]) {
    this.#tx = tx;
    this.#now = now;
    this.entries = entries;
    this.earlierOperations = operations;
    this.inFlight = operations.find((operation) => !operation.endedAt);
    this.#hasRefusedRefund = operations.some((operation) => operation.status === 'refused');
  }

  append({ orderId, customerId, shopId }: Parties, entry: LedgerEntry): void {
    this.entries.push(entry);
    const row = {
      ...entry,
      orderId,
      customerId,
      shopId,
      createdAt: this.#now,
    };
    void this.#tx.run(insertRow('ledger', row));
  }

  begin({ orderId, customerId, shopId }: Parties, step: Step & Partial<CardDetails>): PaymentOperation {
    const operation: PaymentOperation = {
      id: randomUUID(),
      methodToken: null,
      language: null,
      intent: null,
      ...step,
      orderId,
      customerId,
      shopId,
      status: 'pending',
      actionUrl: null,
      abandoned: false,
      failure: null,
      dueAt: after(this.#now, RECOVERY_DELAY),
      createdAt: this.#now,
      endedAt: null,
    };
    void this.#tx.run(insertRow('paymentOperations', operation));
    this.inFlight = this.toSend = operation;
    return operation;
  }

  amend(operation: PaymentOperation, changes: Partial<PaymentOperation>): PaymentOperation {
    void this.#tx.run(updateRow('paymentOperations', { id: operation.id }, changes));
    const amended = { ...operation, ...changes };
    if (this.inFlight?.id === operation.id) this.inFlight = amended.endedAt ? undefined : amended;
    return amended;
  }

  end(operation: PaymentOperation, ending: Ending): PaymentOperation {
    this.#hasRefusedRefund ||= ending.status === 'refused';
    const spent = { methodToken: null, intent: null, actionUrl: null, dueAt: null };
    return this.amend(operation, { ...ending, ...spent, endedAt: this.#now });
  }

  /** Stops waiting for a card payment. If it went through all the same, it is recorded as usual. */
  abandonCardPayment(): void {
    if (!this.inFlight || !isByCard(this.inFlight)) return;
    const abandoned = this.amend(this.inFlight, { abandoned: true });
    if (abandoned.status === 'waiting') this.toSend = abandoned;
  }

  /** Begins the next operation toward the goal, unless one is in flight. */
  pursue(parties: Parties, goal: MoneyGoal): void {
    const step = this.inFlight ? undefined : nextStep(this.entries, goal);
    // A bank that refused one refund would refuse it for ever: the operator decides when to try again.
    if (step && !(step.kind === 'refund' && this.#hasRefusedRefund)) this.begin(parties, step);
  }
}
