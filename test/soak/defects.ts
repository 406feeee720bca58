const sabotage = (table: string, when: string, body: string) => `
  create function ${table}_defect() returns trigger language plpgsql as $$ begin ${body}; return new; end $$;
  create trigger defect before ${when} on ${table} for each row execute function ${table}_defect()`;

const LOSE_ONE_IN_FIVE = 'if new.id % 5 = 0 then return null; end if';

/** Ways to break the product so that its own tables still look finished. They show that the checks can fail. */
export const DEFECTS = {
  mails: sabotage('private.pending_mails', 'insert', LOSE_ONE_IN_FIVE),
  pushes: sabotage('private.unsent_pushes', 'insert', LOSE_ONE_IN_FIVE),
  timers: sabotage('orders', 'insert or update', 'new.due_at = null'),
  quantities: 'alter function app.quantities_taken security invoker',
  sockets: 'drop trigger announce on orders',
};

export type Defect = keyof typeof DEFECTS;
