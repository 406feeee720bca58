const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async function startStage() {
  globalThis.stage = fork(require.resolve('../../test/phones/stage.ts'));
  const [stage] = await Promise.race([once(globalThis.stage, 'message'), once(globalThis.stage, 'exit')]);
  if (!stage?.url) throw new Error('The server for the phone tests did not start');
  process.env.EXPO_PUBLIC_SERVER_URL = stage.url;
  // Expo's own fetch is native code. This leaves Node's in its place.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
  process.env.STAGE = JSON.stringify(stage);
};
