import { z } from 'zod';
import { irCodeSchema } from '../schemas/appliances';
import { applianceTypeSchema } from '../schemas/capabilities';
import { captureSchema, codeCandidateSchema, codeSetIdSchema } from '../schemas/codes';
import { emptySchema, nameSchema } from '../schemas/common';
import type { Route } from './route';

export const codeRoutes = {
  listBrands: {
    method: 'GET',
    path: '/codes/brands',
    summary: "List the code library's brands for an appliance type",
    query: z.object({ type: applianceTypeSchema }),
    response: z.object({ brands: z.array(z.string()) }),
  },
  listCodeCandidates: {
    method: 'GET',
    path: '/codes/candidates',
    summary: 'List up to five code sets with different power codes',
    query: z.object({ type: applianceTypeSchema, brand: nameSchema }),
    response: z.object({ candidates: z.array(codeCandidateSchema) }),
  },
  parseCode: {
    method: 'POST',
    path: '/codes/parse',
    summary: 'Convert Pronto hex, Broadlink base64 or raw timings to an irCode',
    body: z.object({ text: irCodeSchema }),
    response: z.object({ irCode: z.string() }),
  },
  testCode: {
    method: 'POST',
    path: '/hubs/:id/test',
    summary: 'Transmit a trial frame, and answer once the hub has acknowledged it',
    body: z.union([
      z.object({ codeSetId: codeSetIdSchema, step: z.enum(['power', 'secondKey']) }),
      z.object({ irCode: irCodeSchema }),
    ]),
    response: emptySchema,
  },
  startCapture: {
    method: 'POST',
    path: '/hubs/:id/captures',
    summary: 'Listen for the original remote for 20 seconds',
    body: z.object({ type: applianceTypeSchema, brand: nameSchema.optional() }),
    response: captureSchema,
  },
  getCapture: {
    method: 'GET',
    path: '/captures/:id',
    summary: 'Get a capture',
    response: captureSchema,
  },
  cancelCapture: {
    method: 'DELETE',
    path: '/captures/:id',
    summary: 'Stop listening',
    response: emptySchema,
  },
} as const satisfies Record<string, Route>;
