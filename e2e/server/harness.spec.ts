import { all, entriesFrom, expect, run, test } from '../support';

test('a private stack keeps its data through kills, and goes back to a backup', async ({ startStack }) => {
  const stack = await startStack();
  const { api } = await stack.api.register();
  await api.push(entriesFrom(run('2026-03-02', [all(4)])));
  const backup = await stack.dump();
  await api.push(entriesFrom(run('2026-03-03', [all(2)])));

  await stack.server.kill();
  await stack.postgres.stop('SIGKILL');
  await stack.postgres.start();
  await stack.server.start();
  expect(await api.at((await stack.addServer()).url).rows('checkins')).toHaveLength(4);

  await stack.restore(backup);
  expect(await api.rows('checkins')).toHaveLength(2);
});
