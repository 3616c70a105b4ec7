import { errorResponseSchema, idSchema, routes, type Route } from '@hearthbeam/contract';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };

type JsonObject = Record<string, unknown>;

function convertToJsonSchema(
  schema: z.ZodType,
  io: 'input' | 'output',
): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema;
}

function describeJsonContent(schema: JsonObject): JsonObject {
  return { 'application/json': { schema } };
}

function describeParameters({ path, query }: Route): JsonObject[] {
  const pathParameters = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: convertToJsonSchema(idSchema, 'input'),
  }));
  if (!query) return pathParameters;
  const { properties = {}, required = [] } = convertToJsonSchema(query, 'input');
  const queryParameters = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [...pathParameters, ...queryParameters];
}

function describeOperation(operationId: string, route: Route): JsonObject {
  return {
    operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ session: [] }],
    parameters: describeParameters(route),
    requestBody: route.body && {
      required: true,
      content: describeJsonContent(convertToJsonSchema(route.body, 'input')),
    },
    responses: {
      200: {
        description: 'Success',
        content: describeJsonContent(convertToJsonSchema(route.response, 'output')),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function createOpenApiDocument(): JsonObject {
  const paths: Record<string, JsonObject> = {};
  for (const [operationId, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [route.method.toLowerCase()]: describeOperation(operationId, route),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Hearthbeam API', version: manifest.version },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'Refusal or failure',
          content: describeJsonContent(convertToJsonSchema(errorResponseSchema, 'output')),
        },
      },
    },
  };
}
