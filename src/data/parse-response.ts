import type { z } from 'zod';

type JsonContainer = Record<PropertyKey, unknown>;

/** What replaces an unknown enum value, by field name. */
const FALLBACK_VALUES = new Map<PropertyKey, string | null>([
  ['type', 'other'],
  ['hubStatus', 'offline'],
  ['source', 'user'],
  ['icon', 'sparkle'],
  ['topic', 'schedules'],
  ['link', 'inbox'],
  ['code', 'internal'],
  ['mode', null],
  ['role', null],
  ['reason', null],
  ['disabledReason', null],
  ['lastResult', null],
]);

/** The issues that an added enum value, union member or setting can cause. */
const ADDITION_ISSUE_CODES = ['invalid_value', 'invalid_union', 'custom'];

/** `root`, then the value at each further key of `path`. */
function listValuesOnPath(root: unknown, path: readonly PropertyKey[]): unknown[] {
  const values = [root];
  for (const key of path) values.push((values.at(-1) as JsonContainer | undefined)?.[key]);
  return values;
}

function replaceUnknownValues(body: unknown, issues: readonly z.core.$ZodIssue[]): void {
  for (const issue of issues) {
    const values = listValuesOnPath(body, issue.path);
    const parent = values.at(-2) as JsonContainer;
    const key = issue.path.at(-1) ?? '';
    if (issue.code === 'unrecognized_keys') {
      for (const unknownKey of issue.keys) delete (values.at(-1) as JsonContainer)[unknownKey];
    } else if (issue.code === 'invalid_key') {
      delete parent[key];
    } else if (issue.code === 'invalid_value' && FALLBACK_VALUES.has(key)) {
      parent[key] = FALLBACK_VALUES.get(key);
    }
  }
}

/** An object without an id is part of its parent: a scene must not be saved without an action. */
function isIndependentItem(item: unknown): boolean {
  return typeof item !== 'object' || (item !== null && 'id' in item);
}

function removeUnreadableItems(body: unknown, issues: readonly z.core.$ZodIssue[]): void {
  // Every path is resolved first, because a removal shifts the indexes in the others.
  const valuePaths = issues
    .filter(issue => ADDITION_ISSUE_CODES.includes(issue.code))
    .map(issue => listValuesOnPath(body, issue.path).reverse());
  for (const values of valuePaths) {
    const depth = values.findIndex(
      (value, index) => Array.isArray(values[index + 1]) && isIndependentItem(value),
    );
    if (depth === -1) continue;
    const list = values[depth + 1] as unknown[];
    const itemIndex = list.indexOf(values[depth]);
    if (itemIndex !== -1) list.splice(itemIndex, 1);
  }
}

/**
 * Validates JSON from a server that may be newer than this app, and may modify `body`. Unknown keys
 * are dropped and unknown enum values take their field's fallback. A list item that still has an
 * unknown value is left out.
 */
export function parseResponse<Output>(
  schema: z.ZodType<Output>,
  body: unknown,
): z.ZodSafeParseResult<Output> {
  let result = schema.safeParse(body);
  for (const adaptBody of [replaceUnknownValues, removeUnreadableItems]) {
    if (result.success) break;
    adaptBody(body, result.error.issues);
    result = schema.safeParse(body);
  }
  return result;
}
