import { readFileSync } from 'node:fs';
import pg from 'pg';
import type { World } from './world.ts';

const PAGE = readFileSync(new URL('../../docs/operator.md', import.meta.url), 'utf8');

/** The page's statements, by the heading above each. */
export const OPERATOR_STATEMENTS = new Map(
  PAGE.matchAll(/^## (.+)[^]*?```sql\n([^]*?)```/gm).map(([, title, statement]) => [title!, statement!]),
);

/** Runs a statement as it stands in the operator's page, quoting its variables as psql does. */
export const operate = (world: World, title: string, variables: Record<string, string> = {}) =>
  world.sql(
    OPERATOR_STATEMENTS.get(title)!.replace(/:'(\w+)'/g, (_, name) => pg.escapeLiteral(variables[name]!)),
  );
