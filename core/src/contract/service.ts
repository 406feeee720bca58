import * as v from 'valibot';
import { Nothing } from './fields.ts';
import type { OperationGroup } from './operation.ts';

const ServiceInfo = v.object({
  /** Where people open the app in a browser: the start of every QR code and mailed link. */
  publicUrl: v.string(),
  mapTiles: v.object({ url: v.string(), attribution: v.string() }),
  /** Who runs the service. Null in development, where nobody does. */
  operator: v.nullable(v.object({ termsUrl: v.string(), privacyUrl: v.string(), contactEmail: v.string() })),
});
export type ServiceInfo = v.InferOutput<typeof ServiceInfo>;

export const serviceOperations = {
  get_service_info: {
    summary: 'The settings that the app needs from its operator.',
    access: 'public',
    input: Nothing,
    output: ServiceInfo,
  },
} satisfies OperationGroup;
