import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { Parties } from '../platform/db/access.ts';
import type { Transaction } from '../platform/db/database.ts';
import type { PaymentSteps } from '../platform/db/schema.generated.ts';
import { insertRow, precompile, query, updateRow } from '../platform/db/statements.ts';
import { after, SECOND } from '../platform/time/durations.ts';
import { ENTRY_COLUMNS, type LedgerEntry } from './ledger.ts';
import { nextStep, type MoneyGoal, type PlannedStep } from './reconciler.ts';

export const STEP_COLUMNS = [
  'id',
  'orderId',
  'customerId',
  'shopId',
  'paymentAccount',
  'kind',
  'amountCents',
  'status',
  'paymentRef',
  'refundRef',
  'awaitsFunds',
  'methodToken',
  'cardRef',
  'language',
  'amendmentId',
  'actionUrl',
  'abandoned',
  'failure',
  'dueAt',
  'createdAt',
  'endedAt',
] as const;

/** One thing asked of the gateway. It is committed before it is sent, and its id is the idempotency key. */
export type PaymentStep = Pick<Selectable<PaymentSteps>, (typeof STEP_COLUMNS)[number]>;

/** The steps that a customer starts with a card, and that a bank may challenge. */
export const isCharge = ({ kind }: PaymentStep): boolean =>
  kind === 'hold' || kind === 'sale' || kind === 'save';

/** Until then the request that began a step is trusted to finish it. */
const RECOVERY_DELAY = 15 * SECOND;

type Details = Pick<
  PaymentStep,
  'id' | 'methodToken' | 'cardRef' | 'language' | 'amendmentId' | 'status' | 'refundRef'
>;
export type OnPayment = Parties & Pick<PaymentStep, 'paymentRef' | 'paymentAccount'>;

const selectEntries = precompile(({ orderId }: { orderId: string }) =>
  query.selectFrom('ledger').select(ENTRY_COLUMNS).where('orderId', '=', orderId).orderBy('id'),
);

const selectSteps = precompile(({ orderId }: { orderId: string }) =>
  query.selectFrom('paymentSteps').select(STEP_COLUMNS).where('orderId', '=', orderId),
);

/** One order's ledger and payment steps, inside a transaction that holds the order's lock. */
export class OrderPayments {
  readonly ledger: LedgerEntry[];
  /** What this transaction leaves to be sent to the gateway once it has committed. */
  readonly toSend: PaymentStep[] = [];
  readonly #steps: Map<string, PaymentStep>;
  readonly #tx: Transaction;
  readonly #now: Date;

  static async read(tx: Transaction, orderId: string, now: Date): Promise<OrderPayments> {
    const read = await Promise.all([tx.run(selectEntries({ orderId })), tx.run(selectSteps({ orderId }))]);
    return new OrderPayments(tx, now, ...read);
  }

  private constructor(tx: Transaction, now: Date, ledger: LedgerEntry[], steps: PaymentStep[]) {
    this.#tx = tx;
    this.#now = now;
    this.ledger = ledger;
    this.#steps = new Map(steps.map((step) => [step.id, step]));
  }

  get steps(): PaymentStep[] {
    return [...this.#steps.values()];
  }

  get inFlight(): PaymentStep[] {
    return this.steps.filter((step) => !step.endedAt);
  }

  findStep(id: string): PaymentStep | undefined {
    return this.#steps.get(id);
  }

  addEntry({ orderId, customerId, shopId }: Parties, entry: LedgerEntry): void {
    this.ledger.push(entry);
    void this.#tx.run(insertRow('ledger', { ...entry, orderId, customerId, shopId, createdAt: this.#now }));
  }

  /** Enters what a step, or else a bank, did to a payment. */
  enter(
    cause: OnPayment & { id: string | null; amountCents: number },
    kind: LedgerEntry['kind'],
    { amountCents = cause.amountCents, vat = [], standsFor = [] }: Partial<LedgerEntry> = {},
  ): void {
    const { id: stepId, paymentRef, paymentAccount } = cause;
    this.addEntry(cause, { kind, amountCents, vat, standsFor, paymentRef, paymentAccount, stepId });
  }

  beginStep({ orderId, customerId, shopId }: Parties, planned: PlannedStep & Partial<Details>): PaymentStep {
    const step: PaymentStep = {
      id: randomUUID(),
      methodToken: null,
      cardRef: null,
      language: null,
      amendmentId: null,
      refundRef: null,
      status: 'pending',
      ...planned,
      orderId,
      customerId,
      shopId,
      awaitsFunds: false,
      actionUrl: null,
      abandoned: false,
      failure: null,
      dueAt: after(this.#now, RECOVERY_DELAY),
      createdAt: this.#now,
      endedAt: null,
    };
    void this.#tx.run(insertRow('paymentSteps', step));
    this.#steps.set(step.id, step);
    return step;
  }

  /** Begins a step for something that was done at the provider. It is never sent, only looked up. */
  watch(payment: OnPayment, found: Pick<PaymentStep, 'kind' | 'amountCents'> & { refundRef?: string }): void {
    const { paymentRef, paymentAccount } = payment;
    this.toSend.push(this.beginStep(payment, { ...found, paymentRef, paymentAccount, status: 'waiting' }));
  }

  updateStep(step: PaymentStep, changes: Partial<PaymentStep>): PaymentStep {
    void this.#tx.run(updateRow('paymentSteps', { id: step.id }, changes));
    const updated = { ...step, ...changes };
    this.#steps.set(step.id, updated);
    return updated;
  }

  endStep(step: PaymentStep, ending: Partial<PaymentStep>): PaymentStep {
    return this.updateStep(step, {
      methodToken: null,
      actionUrl: null,
      dueAt: null,
      endedAt: this.#now,
      ...ending,
    });
  }

  /** Refused refunds no longer wait for the operator. Whatever is still owed is sent afresh. */
  dismissRefusals(): void {
    for (const step of this.steps) if (step.status === 'refused') this.updateStep(step, { status: 'failed' });
  }

  /** Begins every step toward the goal that need not wait for another. */
  reconcile(parties: Parties, goal: MoneyGoal): void {
    // A bank that refused a refund would refuse it for ever: the operator decides when to try again.
    const unsettled = this.steps.filter((step) => !step.endedAt || step.status === 'refused');
    const planned = nextStep(this.ledger, unsettled, goal);
    if (!planned) return;
    this.toSend.push(this.beginStep(parties, planned));
    this.reconcile(parties, goal);
  }
}
