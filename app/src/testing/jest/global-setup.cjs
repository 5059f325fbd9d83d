const { fork } = require('node:child_process');
const { once } = require('node:events');

/** One real server and Postgres for the whole run, in a process of their own, out of Babel's way. */
module.exports = async () => {
  const child = fork(require.resolve('./stack.mts'), { execArgv: ['--import', 'tsx'] });
  const failed = once(child, 'exit').then(() => Promise.reject(new Error('The test server did not start.')));
  const [addresses] = await Promise.race([once(child, 'message'), failed]);
  [process.env.PHONE_TEST_SERVER, process.env.PHONE_TEST_PUSH_SERVICE] = addresses;
  globalThis.phoneTestServer = child;
};
