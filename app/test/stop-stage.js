const { once } = require('node:events');

module.exports = async function stopStage() {
  globalThis.stage.disconnect();
  await once(globalThis.stage, 'exit');
};
