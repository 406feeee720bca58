import { Box, Product } from '@butcher/core/contract/catalog';
import { ERROR_STATUS } from '@butcher/core/contract/errors';
import { Moment } from '@butcher/core/contract/fields';
import type { Operation } from '@butcher/core/contract/operation';
import { operations } from '@butcher/core/contract/operations';
import { OrderLine } from '@butcher/core/contract/order-lines';
import { Order, OrderSummary } from '@butcher/core/contract/orders';
import { Account } from '@butcher/core/contract/sign-in';
import { APP_VERSION, VERSION_HEADER } from '@butcher/core/contract/version';
import { APP_NAME } from '@butcher/core/locales/text';
import { toJsonSchema, toJsonSchemaDefs, type ConversionConfig } from '@valibot/to-json-schema';
import * as v from 'valibot';

const Failure = v.object({ error: v.looseObject({ code: v.picklist(Object.keys(ERROR_STATUS)) }) });
const definitions = { Account, Box, Failure, Moment, Order, OrderLine, OrderSummary, Product };

const conversion: ConversionConfig = {
  target: 'draft-2020-12',
  // JSON Schema has no word for trimming or for a check written in code.
  errorMode: 'ignore',
  overrideRef: ({ referenceId }) => `#/components/schemas/${referenceId}`,
};

const jsonOf = (schema: v.GenericSchema): object => ({
  content: {
    'application/json': {
      schema: {
        ...toJsonSchema(schema, { ...conversion, definitions }),
        $schema: undefined,
        $defs: undefined,
      },
    },
  },
});

const pathOf = (name: string, { summary, access, input, output }: Operation): object => ({
  post: {
    operationId: name,
    summary,
    security: access === 'account' ? [{ token: [] }, { cookie: [] }] : [],
    requestBody: { required: true, ...jsonOf(input) },
    responses: {
      200: { description: 'Done', ...jsonOf(output) },
      default: { description: 'Refused or failed', ...jsonOf(Failure) },
    },
  },
});

export const openApi = {
  openapi: '3.1.0',
  info: {
    title: APP_NAME,
    version: APP_VERSION,
    description: `The app names its version in the ${VERSION_HEADER} header, and gets update_required if that is too old. Answers may gain fields, and lists of codes, states and events may grow.`,
  },
  paths: Object.fromEntries(
    Object.entries<Operation>(operations).map(([name, operation]) => [
      `/api/${name}`,
      pathOf(name, operation),
    ]),
  ),
  components: {
    schemas: toJsonSchemaDefs(definitions, conversion),
    securitySchemes: {
      token: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
      cookie: { type: 'apiKey', in: 'cookie', name: 'session' },
    },
  },
};
