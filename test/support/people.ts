import { randomUUID } from 'node:crypto';
import { signInByMail } from '@butcher/dev/samples/people';
import type { World } from './world.ts';

export { codeMailedTo, type Person } from '@butcher/dev/samples/people';

export const signUp = (
  world: World,
  {
    email = `${randomUUID()}@example.com`,
    role = 'customer',
    displayName = 'Odette Martin',
    language = 'en',
  } = {},
) => signInByMail(world, email, { role, displayName, language });
