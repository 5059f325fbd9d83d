import { rowsMacOf } from '@burnout/core/keys';
import { ModelServer } from '../../../core/src/sync/testing/model-server';
import { Device } from './device';

test('a read is whole while another device seals and erases the rows of 0.1.0', async () => {
  const row = { localDate: '2026-03-04', text: 'Mine', updatedAt: '2026-03-04T20:00:00Z' };
  const server = Object.assign(new ModelServer(), { readable: [{ table: 'reflections', row }] });
  const key = new Uint8Array(32);
  const mac = rowsMacOf(key, server.readable);
  const send = (method, _path, body) =>
    ({ POST: () => server.sync(body), GET: server.readableRows, DELETE: server.eraseReadableRows })[method]();

  const reader = new Device(
    async (...request) => {
      const answer = await send(...request);
      await new Device(send, key, mac).sync();
      return answer;
    },
    key,
    mac,
  );
  await reader.read();
  expect([(await reader.replica.rows()).reflections, server.readable]).toMatchObject([
    [{ text: 'Mine' }],
    [],
  ]);
});
