// Answers each JSON line on standard input with one JSON line. See docs/code-library.md.
import { createInterface } from 'node:readline';
import { acModeSchema, applianceTypeSchema, keyRoleSchema } from '@hearthbeam/contract';
import { identifyFrame, listCandidates, renderAc, renderKey } from '@hearthbeam/infrared';
import { z } from 'zod';

const candidatesRequestSchema = z.object({ type: applianceTypeSchema, brand: z.string() });

const identifyRequestSchema = z.object({ type: applianceTypeSchema, timings: z.array(z.number()) });

const stateSchema = z
  .object({
    power: z.boolean(),
    mode: acModeSchema,
    setTempC: z.number(),
    fanSpeed: z.int(),
    swing: z.boolean(),
  })
  .partial();

const renderRequestSchema = z.union([
  z.object({ codeSet: z.string(), key: keyRoleSchema }),
  z.object({ codeSet: z.string(), state: stateSchema }),
]);

function answerCandidates(request: unknown): object {
  const { type, brand } = candidatesRequestSchema.parse(request);
  return {
    candidates: listCandidates(type, brand).map(({ codeSet, protocol }) => ({ codeSet, protocol })),
  };
}

function answerIdentify(request: unknown): object {
  const { type, timings } = identifyRequestSchema.parse(request);
  return { matches: identifyFrame(type, timings) };
}

function answerRender(request: unknown): object {
  const target = renderRequestSchema.parse(request);
  const frame =
    'key' in target
      ? renderKey(target.codeSet, target.key, 0)
      : renderAc(target.codeSet, target.state, { power: true });
  return frame ?? { carrierHz: null, timings: null };
}

const HANDLERS = new Map([
  ['candidates', answerCandidates],
  ['identify', answerIdentify],
  ['render', answerRender],
]);

const answerRequest = HANDLERS.get(process.argv[2] ?? '');
if (!answerRequest) {
  console.error(`Usage: npm run -s ir -- ${[...HANDLERS.keys()].join('|')} < requests.jsonl`);
  process.exit(2);
}

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (line.trim() === '') continue;
  try {
    console.log(JSON.stringify(answerRequest(JSON.parse(line.trim()))));
  } catch (error) {
    console.log(
      JSON.stringify({
        error: error instanceof z.ZodError ? z.prettifyError(error) : String(error),
      }),
    );
    process.exitCode = 1;
  }
}
