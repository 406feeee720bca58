import { ApiError } from '@butcher/core/contract/errors';

/** Whatever keeps the server from answering reads the same to somebody signing in. */
export const signInErrorOf = (error: ApiError | null): ApiError | null =>
  error?.temporary && error.code !== 'update_required' ? new ApiError('sign_in_unavailable') : error;
