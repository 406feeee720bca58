import { createClient, type Call } from '@butcher/core/contract/client';
import type { ApiError } from '@butcher/core/contract/errors';
import { SERVER_URL } from '../device/server-url';
import { getToken } from '../device/session-token';
import { setOnline } from './connection';
import { demandUpdate } from './release';
import { currentSession, forgetSession } from './session';

const send = createClient(SERVER_URL, getToken);

export const call: Call = async (name, input) => {
  const session = currentSession();
  try {
    const output = await send(name, input);
    setOnline(true);
    return output;
  } catch (error) {
    const { code } = error as ApiError;
    if (code !== 'timeout') setOnline(code !== 'unreachable');
    // A slow refusal says nothing of a session that has begun since.
    if (code === 'signed_out' && session === currentSession()) void forgetSession();
    if (code === 'update_required') void demandUpdate();
    throw error;
  }
};
