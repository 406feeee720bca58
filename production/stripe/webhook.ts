import { ApiError } from '@butcher/core/contract/errors';
import type { Server } from '@butcher/server/create-server';
import type { FastifyRequest } from 'fastify';
import Stripe from 'stripe';
import { paymentIdOf } from './history.ts';

type Delivery = FastifyRequest<{ Body: Buffer | undefined }>;

function verify({ body = Buffer.of(), headers, log }: Delivery, secret: string): Stripe.Event {
  try {
    return Stripe.webhooks.constructEvent(body, String(headers['stripe-signature']), secret);
  } catch (err) {
    log.warn({ err }, 'a webhook was refused');
    throw new ApiError('invalid_input');
  }
}

/**
 * Events come late, twice and out of order, so one only names the step and the payment to ask Stripe about
 * again. Those about a shop's other business name none that the server knows.
 */
export async function serveWebhook(
  { http, recheckPayment, followPayment }: Server,
  secret: string,
): Promise<void> {
  await http.register((scope, _, done) => {
    // The signature is over the bytes as they were sent.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, parsed) =>
      parsed(null, body),
    );
    scope.post('/api/stripe/webhook', async (request: Delivery) => {
      const event = verify(request, secret);
      const { object } = event.data;
      const key = 'metadata' in object && object.metadata?.operation_key;
      if (key) await recheckPayment(key);
      const paymentId = paymentIdOf(event);
      if (paymentId) await followPayment(paymentId);
      return {};
    });
    done();
  });
}
