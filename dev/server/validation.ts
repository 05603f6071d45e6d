import type { z } from 'zod';
import { ReplyError } from './replies';

function describeIssue(issue: z.core.$ZodIssue): [type: string, message: string] {
  if (issue.code === 'custom') return ['value_error', `Value error, ${issue.message}`];
  if (issue.code === 'too_big') {
    return ['string_too_long', `String should have at most ${issue.maximum} characters`];
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'string') {
      return ['string_too_short', `String should have at least ${issue.minimum} character`];
    }
    return issue.inclusive
      ? ['greater_than_equal', `Input should be greater than or equal to ${issue.minimum}`]
      : ['greater_than', `Input should be greater than ${issue.minimum}`];
  }
  if (issue.code !== 'invalid_type') return [issue.code, issue.message];
  if (issue.input === undefined) return ['missing', 'Field required'];
  switch (issue.expected) {
    case 'int':
      return [
        'int_from_float',
        'Input should be a valid integer, got a number with a fractional part',
      ];
    case 'number':
      return typeof issue.input === 'string'
        ? ['float_parsing', 'Input should be a valid number, unable to parse string as a number']
        : ['float_type', 'Input should be a valid number'];
    case 'boolean':
      return ['bool_type', 'Input should be a valid boolean'];
    default:
      return [`${issue.expected}_type`, `Input should be a valid ${issue.expected}`];
  }
}

/** Throws a 422 reply in FastAPI's format when `body` does not match `schema`. */
export function parseBody<T>(schema: z.ZodType<T>, body: unknown): T {
  const result = schema.safeParse(body, { reportInput: true });
  if (result.success) return result.data;
  const detail = result.error.issues.map((issue) => {
    const [type, msg] = describeIssue(issue);
    return { type, loc: ['body', ...issue.path], msg };
  });
  throw new ReplyError({ status: 422, body: { detail } });
}
