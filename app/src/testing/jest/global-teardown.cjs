const { once } = require('node:events');

module.exports = async () => {
  const child = globalThis.phoneTestServer;
  child.disconnect();
  await once(child, 'exit');
};
