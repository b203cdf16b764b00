import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject } from 'zod-openapi';
import { REGION } from '@domain/contract';
import {
  journalQuery,
  journalSchema,
  problemSchema,
  RECORDS,
  resultsSchema,
  shownLineSchema,
} from '@domain/link/api';
import { eventBodySchema } from '@domain/link/events';
import { linkPolicy } from '@domain/link/policy';
import { radiusPacket, radiusReply } from '@domain/link/radius';
import { PROBLEM_TYPE } from '../../functions/src/link/api/Problem';

const json = (schema: z.ZodTypeAny) => ({
  content: { 'application/json': { schema } },
});

const PROBLEMS = {
  400: 'The body or the query is malformed.',
  401: 'The key is missing, wrong or revoked.',
  403: 'The line is unknown, suspended or out of data.',
  404: 'No product has that number.',
  413: 'Over 1,000 records or 1 MB.',
  429: 'Too much is under way. Repeat it after `Retry-After`.',
  503: 'It could not be done now. Repeat it after `Retry-After`.',
};

const problems = (...statuses: (keyof typeof PROBLEMS)[]) =>
  Object.fromEntries(
    [401 as const, 503 as const, ...statuses].map(status => [
      status,
      {
        description: PROBLEMS[status],
        content: { [PROBLEM_TYPE]: { schema: problemSchema } },
      },
    ]),
  );

const SUMMARIES: Record<keyof typeof RECORDS, string> = {
  usage: "Report sessions' totals so far",
  products: 'Create or change products and their holders',
  bills: "Give the carrier's own bills, and news of them",
  adjustments: 'Report money or data that lines gained or lost outside the app',
};

const postRecords = (
  name: keyof typeof RECORDS,
): ZodOpenApiOperationObject => ({
  operationId: `post-${name}`,
  summary: SUMMARIES[name],
  requestBody: {
    required: true,
    ...json(
      z.object({ records: z.array(RECORDS[name]).max(linkPolicy.mostRecords) }),
    ),
  },
  responses: {
    200: {
      description: 'A result for each record, in order.',
      ...json(resultsSchema),
    },
    ...problems(400, 413, 429),
  },
});

const path = z.object({ number: z.string() });
const packet = { required: true, ...json(radiusPacket) };

const signature = z.object({
  'webhook-id': z.string(),
  'webhook-timestamp': z.string(),
  'webhook-signature': z.string(),
});

/** The OpenAPI description, from the contracts that the API itself checks. */
export const describeApi = () =>
  createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Carrier API',
      version: '1',
      description: 'Any request is safe to repeat. See carrier-link.md.',
    },
    servers: [
      {
        url: `https://${REGION}-{project}.cloudfunctions.net/carrier/v1`,
        variables: { project: { default: 'your-project' } },
      },
    ],
    security: [{ key: [] }],
    components: {
      securitySchemes: { key: { type: 'http', scheme: 'bearer' } },
      schemas: {
        Problem: problemSchema,
        Results: resultsSchema,
        RadiusPacket: radiusPacket,
      },
    },
    paths: {
      ...Object.fromEntries(
        (Object.keys(RECORDS) as (keyof typeof RECORDS)[]).map(name => [
          `/${name}`,
          { post: postRecords(name) },
        ]),
      ),
      '/lines/{number}': {
        get: {
          operationId: 'get-line',
          summary: 'A product as it stands, with its holder and bills',
          requestParams: { path },
          responses: {
            200: { description: 'The product.', ...json(shownLineSchema) },
            ...problems(404),
          },
        },
      },
      '/lines/{number}/journal': {
        get: {
          operationId: 'get-journal',
          summary: "A line's journal after a `seq`",
          requestParams: { path, query: journalQuery },
          responses: {
            200: {
              description: `Up to ${linkPolicy.journalPage} entries.`,
              ...json(journalSchema),
            },
            ...problems(400, 404),
          },
        },
      },
      '/radius/authorize': {
        post: {
          operationId: 'radius-authorize',
          summary: 'Whether a line may use the network',
          requestBody: packet,
          responses: {
            200: { description: 'It may.', ...json(radiusReply) },
            ...problems(400, 403, 413),
          },
        },
      },
      '/radius/accounting': {
        post: {
          operationId: 'radius-accounting',
          summary: 'An accounting packet, as a usage record',
          requestBody: packet,
          responses: {
            204: { description: 'It is stored.' },
            ...problems(400, 413, 429),
          },
        },
      },
    },
    webhooks: {
      event: {
        post: {
          operationId: 'event',
          summary: 'Something that the carrier must apply or book',
          security: [],
          requestParams: { header: signature },
          requestBody: { required: true, ...json(eventBodySchema) },
          responses: {
            '2XX': { description: 'It is taken.' },
            '4XX': {
              description: 'As after any other answer, it is sent again.',
            },
          },
        },
      },
    },
  });
