import * as v from 'valibot';
import { listOf, Nothing } from './fields.ts';
import type { OperationGroup } from './operation.ts';

const ServiceInfo = v.object({
  /** Where people open the app in a browser: the start of every QR code and mailed link. */
  publicUrl: v.string(),
  mapTiles: v.object({ url: v.string(), attribution: v.string() }),
  /** Who runs the service. Null in development, where nobody does. */
  operator: v.nullable(v.object({ termsUrl: v.string(), privacyUrl: v.string(), contactEmail: v.string() })),
});
export type ServiceInfo = v.InferOutput<typeof ServiceInfo>;

/** Too narrow for a sentence or a mail address. */
const CodeName = v.pipe(v.string(), v.regex(/^[\w.:-]{1,120}$/));

export const serviceOperations = {
  get_service_info: {
    summary: 'The settings that the app needs from its operator.',
    access: 'public',
    input: Nothing,
    output: ServiceInfo,
  },
  report_crash: {
    summary:
      'Write to the server’s log where the app failed: the part, the error’s class and its positions in the code.',
    access: 'public',
    input: v.object({
      part: CodeName,
      kind: CodeName,
      frames: listOf(CodeName, 0, 10),
      platform: CodeName,
      version: CodeName,
    }),
    output: Nothing,
  },
} satisfies OperationGroup;
