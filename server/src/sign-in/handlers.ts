import type { signInOperations } from '@butcher/core/contract/sign-in';
import type { Handlers } from '../platform/http/handlers.ts';
import { requestCode, verifyCode } from './codes.ts';
import { finishRegistration, finishSignIn, startRegistration, startSignIn } from './passkeys.ts';
import { getAccount, signOut } from './sessions.ts';

export const signInHandlers: Handlers<typeof signInOperations> = {
  request_code: requestCode,
  verify_code: verifyCode,
  start_passkey_sign_in: startSignIn,
  finish_passkey_sign_in: finishSignIn,
  start_passkey_registration: startRegistration,
  finish_passkey_registration: finishRegistration,
  get_account: getAccount,
  sign_out: signOut,
};
