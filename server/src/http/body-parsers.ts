import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';
import { createRateLimitError } from './request-queue';

const MAX_NESTING_DEPTH = 32;

/** Reads the text, because parsing is what deep nesting makes expensive. */
function isNestedTooDeeply(json: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length && depth <= MAX_NESTING_DEPTH; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === '[' || character === '{')) depth++;
    else if (!isInString && (character === ']' || character === '}')) depth--;
  }
  return depth > MAX_NESTING_DEPTH;
}

/**
 * Accepts JSON only. An empty body counts as absent whatever its content type, since HTTP clients
 * send their default type on requests without one.
 */
export function registerBodyParsers(
  http: FastifyInstance,
  tryConsumeBytes: (request: FastifyRequest, byteCount: number) => boolean,
): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  const options = { parseAs: 'string' } as const;

  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>('application/json', options, (request, text, done) => {
    if (text === '') return done(null);
    if (!tryConsumeBytes(request, Buffer.byteLength(text))) return done(createRateLimitError());
    if (isNestedTooDeeply(text)) {
      const message = `That request is nested more than ${MAX_NESTING_DEPTH} levels deep.`;
      return done(new ApiError('invalid_input', message));
    }
    void parseJson(request, text, done);
  });
  http.addContentTypeParser<string>('*', options, (_request, text, done) => {
    if (text === '') return done(null);
    done(new ApiError('invalid_input', 'Send the body with the content type application/json.'));
  });
}
