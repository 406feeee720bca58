type Method = (...args: unknown[]) => Promise<unknown>;

/** Puts `interfere` around a stand-in's method until the function returned is called. */
export function around<StandIn extends object>(
  standIn: StandIn,
  method: keyof StandIn,
  interfere: (proceed: () => Promise<unknown>) => Promise<unknown>,
): () => void {
  const original = standIn[method] as Method;
  Object.assign(standIn, { [method]: (...args: unknown[]) => interfere(() => original(...args)) });
  return () => Object.assign(standIn, { [method]: original });
}

/** The call never arrives. */
export const cutOff = <StandIn extends object>(standIn: StandIn, method: keyof StandIn) =>
  around(standIn, method, () => Promise.reject(new Error('unreachable')));

/** The call has its effect, but its answer never comes back. */
export const loseReplies = <StandIn extends object>(standIn: StandIn, method: keyof StandIn) =>
  around(standIn, method, (proceed) => proceed().then(() => Promise.reject(new Error('reply lost'))));

/** Runs `meanwhile` once, between the next call's effect and its answer. */
export function beforeReply<StandIn extends object>(
  standIn: StandIn,
  method: keyof StandIn,
  meanwhile: () => Promise<unknown>,
) {
  const restore = around(standIn, method, async (proceed) => {
    restore();
    const answer = await proceed();
    await meanwhile();
    return answer;
  });
}
