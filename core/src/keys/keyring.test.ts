import { randomBytes as nodeRandomBytes } from 'node:crypto';
import { byJournal, byPassword, byRecoveryKey, journalIdOf, Keyring, newJournal, rowsCheck } from '.';

const randomBytes = (length) => new Uint8Array(nodeRandomBytes(length));

/** The server's side: it adds and erases items. */
function account() {
  let nextId = 0;
  const server = {
    stored: [],
    ring: () => new Keyring(server.stored, randomBytes),
    apply({ keys, eraseKeys = [] }) {
      server.stored = server.stored.filter(({ id }) => !eraseKeys.includes(id));
      if (keys) server.stored.push({ id: nextId++, keys: JSON.parse(JSON.stringify(keys)) });
    },
    start() {
      const password = randomBytes(32);
      const { journalKey: key, keys } = newJournal(password, randomBytes);
      server.apply({ keys });
      return { password, key, recovery: server.ring().recoveriesOf(key)[0].key };
    },
  };
  return server;
}

test('a new journal opens with its password and its recovery key, and nothing else', () => {
  const server = account();
  const { password, key, recovery } = server.start();
  expect(server.ring().open(byPassword(password))).toEqual([key]);
  expect(server.ring().open(byRecoveryKey(recovery))).toEqual([key]);
  expect(server.ring().open(byPassword(randomBytes(32)))).toEqual([]);
  expect(server.ring().open(byJournal(key))).toEqual([]);
});

test('a new password ends the old one, and keeps the recovery key and a locked journal', () => {
  const server = account();
  const [locked, present] = [server.start(), server.start()];
  const password = randomBytes(32);
  server.apply(server.ring().setPassword(present.key, password));
  expect(server.ring().open(byPassword(present.password))).toEqual([]);
  expect(server.ring().open(byPassword(password))).toEqual([present.key]);
  expect(server.ring().open(byRecoveryKey(present.recovery))).toEqual([present.key]);
  expect(server.ring().open(byPassword(locked.password))).toEqual([locked.key]);
});

test('a new recovery key ends the old one, and keeps the password', () => {
  const server = account();
  const { password, key, recovery } = server.start();
  const next = { key: randomBytes(16), saved: true };
  server.apply(server.ring().setRecovery(key, next));
  expect(server.ring().recoveriesOf(key)).toEqual([next]);
  expect(server.ring().open(byRecoveryKey(recovery))).toEqual([]);
  expect(server.ring().open(byPassword(password))).toEqual([key]);
});

test('linked journals open with the present key, and their recovery keys outlive them', () => {
  const server = account();
  const [first, second, present] = [server.start(), server.start(), server.start()];
  server.apply(server.ring().link(second.key, [first.key]));
  server.apply(server.ring().link(present.key, [second.key]));
  expect(server.ring().open(byJournal(present.key))).toEqual([second.key, first.key]);
  expect(server.ring().open(byPassword(second.password))).toEqual([]);
  for (const { key } of [first, second]) server.apply(server.ring().forget(journalIdOf(key)));
  expect(server.ring().open(byJournal(present.key))).toEqual([]);
  for (const { recovery } of [first, second, present])
    expect(server.ring().open(byRecoveryKey(recovery))).toEqual([present.key]);
});

test('a journal is never marked to merge into itself', () => {
  const server = account();
  const [first, second] = [server.start(), server.start()];
  server.apply(server.ring().link(second.key, [first.key]));
  server.apply(server.ring().link(first.key, [second.key, first.key]));
  expect(server.ring().open(byJournal(first.key))).toEqual([second.key]);
  expect(server.ring().open(byJournal(second.key))).toEqual([]);
});

test('saving one recovery key leaves the others working', () => {
  const server = account();
  const [merged, present] = [server.start(), server.start()];
  server.apply(server.ring().link(present.key, [merged.key]));
  server.apply(server.ring().markSaved(present.key, present.recovery));
  expect(server.ring().recoveriesOf(present.key)).toEqual([
    { key: merged.recovery, saved: false },
    { key: present.recovery, saved: true },
  ]);
});

test('damaged, relabelled and newer items open nothing, and a newer one is never erased', () => {
  const server = account();
  const { password, key } = server.start();
  const [wrapping] = server.stored.pop().keys.wrappings;
  for (const keys of [
    null,
    { version: 2, wrappings: [wrapping] },
    { version: 1, wrappings: [{ ...wrapping, journal: '0'.repeat(32) }] },
    { version: 1, wrappings: [{ ...wrapping, sealed: 'not base64' }] },
  ])
    server.stored.push({ id: server.stored.length, keys });
  expect(server.ring().open(byPassword(password))).toEqual([]);
  expect(server.ring().setPassword(key, password).eraseKeys).toEqual([3]);
});

test('a journal is bound to the readable rows that it began with, through every change of its keys', () => {
  const server = account();
  const plain = server.start();
  const rows = [{ text: 'One' }, { text: 'Two' }];
  const { journalKey: key, keys } = newJournal(randomBytes(32), randomBytes, { readableRows: rows });
  server.apply({ keys });
  server.apply(server.ring().setPassword(key, randomBytes(32)));
  server.apply(server.ring().setRecovery(key, { key: randomBytes(16), saved: true }));
  const mac = server.ring().macsOf(key).rowsMac;
  const offered = [rows, [...rows].reverse(), rows.slice(1), [...rows, { text: 'Forged' }]];
  expect(offered.map(rowsCheck(key, mac))).toEqual([true, true, false, false]);
  expect([server.ring().macsOf(plain.key).rowsMac, rowsCheck(plain.key, mac)(rows)]).toEqual([
    undefined,
    false,
  ]);
});
