import { createClient, type Call } from '@butcher/core/contract/client';
import type { ApiError } from '@butcher/core/contract/errors';
import { SERVER_URL } from '../device/server-url';
import { getToken } from '../device/session-token';
import { setOnline } from './connection';
import { forgetSession } from './session';

const send = createClient(SERVER_URL, getToken);

export const call: Call = async (name, input) => {
  try {
    const output = await send(name, input);
    setOnline(true);
    return output;
  } catch (error) {
    const { code } = error as ApiError;
    if (code !== 'timeout') setOnline(code !== 'unreachable');
    if (code === 'signed_out') void forgetSession();
    throw error;
  }
};
