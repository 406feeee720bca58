import type { BaseIssue } from 'valibot';

const RULES = [
  'required',
  'invalid',
  'min_length',
  'max_length',
  'max_items',
  'min_value',
  'max_value',
  'min_cents',
  'max_cents',
  'whole_number',
  'not_a_number',
  'too_many_decimals',
  'bad_characters',
  'email',
  'phone',
  'six_digits',
  'date',
  'time',
  'quantity',
  'duplicate',
  'ends_before_start',
  'overlap',
  'below_minimum',
  'registration_number',
  'check_digit',
  'outside_france',
] as const;
export type Rule = (typeof RULES)[number];

/** Why a field was refused, in a form that each language can put into words. */
export interface FieldProblem {
  rule: Rule;
  limit?: number;
}

/** Keyed by the field's dotted path. */
export type FieldProblems = Record<string, FieldProblem>;

/** Names the rule that a check enforces, where valibot takes a message. */
export const rule = (name: Rule): string => name;

function ruleOf({ type, message, input, requirement }: BaseIssue<unknown>): Rule {
  if (input === undefined || input === null || (type === 'min_length' && requirement === 1))
    return 'required';
  if (type === 'integer') return 'whole_number';
  if (type === 'max_length' && Array.isArray(input)) return 'max_items';
  return RULES.find((name) => name === message) ?? RULES.find((name) => name === type) ?? 'invalid';
}

/** The first problem of each field. */
export function problemsOf(issues: readonly BaseIssue<unknown>[]): FieldProblems {
  const problems: FieldProblems = {};
  for (const issue of issues) {
    const path = issue.path?.map((step) => String(step.key)).join('.') ?? '';
    problems[path] ??= {
      rule: ruleOf(issue),
      ...(typeof issue.requirement === 'number' && { limit: issue.requirement }),
    };
  }
  return problems;
}
