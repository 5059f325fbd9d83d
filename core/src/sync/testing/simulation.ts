import { deepStrictEqual, ok } from 'node:assert';
import { takeJournal } from '..';
import { byPassword, Keyring, recordCipher } from '../../keys';
import { addressOf } from '../../store/address';
import { fieldsOf } from '../../store/row-entry';
import { checkIn, Device, log, reflect, tag, unlog, unreflect, untag } from '../../store/testing/device';
import { seeded } from '../../tags/testing/seeded';

const DATES = ['2026-03-08', '2026-03-09', '2026-03-10'];
/** On this date each device sets a rating of its own in one check-in, so none is ever opposed. */
const SHARED_DATE = '2026-03-07';
const OWN_RATINGS = ['energy', 'mood', 'sleep'];
const NAMES = ['Walk', ' walk', 'Late meeting', 'Nap'];
const HOUR = 3_600_000;
const STEPS = 40;

const wordsOf = (text = '') => text.split(/\s+/).filter(Boolean);
const textOn = (app, date) => app.day(date)?.reflection?.text ?? '';

/** What the people did, from which the end state is judged. It knows nothing of how merging works. */
class Expectations {
  /** Every word written is unique. */
  written = new Map();
  erased = new Set();
  ratings = {};
  /** Time zones that an edit saw and replaced. Each is unique. */
  replacedZones = new Set();
  deletedTags = new Set();
  laterFields = {};
}

/** Three devices, one with two tabs, edit and sync with every fault that we know of. Throws if anything is lost, and returns how many texts were written. */
export async function simulate(seed: number, server, journalKey = new Uint8Array(32).fill(7)) {
  const random = seeded(seed);
  const below = (count) => Math.floor(random() * count);
  const pick = (items) => items[below(items.length)];
  const bytes = (length) => Uint8Array.from({ length }, () => below(256));
  const hex = (length) => Array.from({ length }, () => below(16).toString(16)).join('');
  const newId = () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`;
  let count = 0;
  const unique = () => `w${count++}`;

  const expected = new Expectations();
  let password = bytes(32);
  let presentKey = journalKey;
  let wrappedKeys = [{ id: unique(), keys: new Keyring([], bytes).setPassword(presentKey, password).keys }];
  const changeKeys = ({ keys, eraseKeys }) =>
    (wrappedKeys = [...wrappedKeys.filter(({ id }) => !eraseKeys.includes(id)), { id: unique(), keys }]);
  const signIn = (device) => {
    device.password = password;
    device.cipher = recordCipher(new Keyring(wrappedKeys, bytes).open(byPassword(password))[0], bytes);
  };

  let faulty = true;
  const late = [];
  const devices = OWN_RATINGS.map((rating) => {
    const device = Object.assign(new Device(server, newId), { rating, draft: null });
    device.skew = pick([0, 0, -400 * 24, -3, 30]) * HOUR;
    signIn(device);
    device.line = async (request) => {
      const fault = faulty ? below(14) : -1;
      if (fault === 0) throw new Error('Lost on the way there');
      if (fault === 1) late.push(request);
      if (fault === 1 || device.password !== password) throw new Error('Timed out, or the session has ended');
      const answer = await server.sync(request);
      if (fault === 2) throw new Error('Lost on the way back');
      if (fault === 3 && below(3) === 0) await actions.changePassword();
      return answer;
    };
    return device;
  });
  const apps = await Promise.all([...devices, devices[0]].map((device) => device.launch()));

  /** Saves, and now and then crashes around the write. Resolves with whether the save is stored. */
  async function save(app, changes, options?) {
    const { storage } = app.device;
    const crashAt = pick(['before', 'after', ...Array(18).fill(null)]);
    storage.onWrite = (moment) => ok(moment !== crashAt, 'Crashed');
    const crashed = await app.save(changes, options).then(
      () => false,
      (error) => (ok(error.message === 'Crashed', error), true),
    );
    storage.onWrite = () => undefined;
    if (crashed) apps[apps.indexOf(app)] = await app.device.launch();
    return !crashed || crashAt === 'after';
  }

  async function write(app, date, startedFrom, keptWords) {
    const word = unique();
    if (!(await save(app, [reflect(date, [...keptWords, word].join(' '), startedFrom)]))) return;
    expected.written.set(word, date);
    for (const seen of wordsOf(startedFrom)) if (!keptWords.includes(seen)) expected.erased.add(seen);
  }

  let restore;
  const actions = {
    async sync(app) {
      const crashAt = pick(['before', 'after', ...Array(12).fill(null)]);
      let writes = below(3);
      app.device.storage.onWrite = (moment) => ok(moment !== crashAt || writes-- > 0, 'Crashed');
      if (below(3) === 0) signIn(app.device);
      const error = await app.sync().catch((error) => error);
      app.device.storage.onWrite = () => undefined;
      ok(!error || error.problem || error.message === 'Crashed', error);
      if (error?.message === 'Crashed' && below(2)) apps[apps.indexOf(app)] = await app.device.launch();
    },
    async addToText(app) {
      const date = pick(DATES);
      await write(app, date, textOn(app, date), wordsOf(textOn(app, date)));
    },
    rewriteText: (app, date = pick(DATES)) => write(app, date, textOn(app, date), []),
    async deleteText(app) {
      const date = pick(DATES);
      const seen = wordsOf(textOn(app, date));
      if (await save(app, [unreflect(date)])) for (const word of seen) expected.erased.add(word);
    },
    async draft(app) {
      const { draft } = app.device;
      const date = pick(DATES);
      app.device.draft = draft ? null : { date, startedFrom: textOn(app, date) };
      if (draft) await write(app, draft.date, draft.startedFrom, wordsOf(draft.startedFrom));
    },
    async rate(app) {
      const own = { [app.device.rating]: 1 + below(5) };
      if (await save(app, [checkIn(SHARED_DATE, 'morning', { ...app.day(SHARED_DATE)?.morning, ...own })]))
        Object.assign(expected.ratings, own);
    },
    async setZone(app) {
      const { settings } = app.journal.get();
      if (await save(app, [{ table: 'settings', put: { ...settings, timezone: unique() } }]))
        expected.replacedZones.add(settings.timezone);
    },
    async tag(app) {
      const chosen = pick(app.journal.get().tags);
      const step = chosen ? below(6) : 0;
      if (step === 0) await save(app, [tag(newId(), pick(NAMES))]);
      else if (step === 1) await save(app, [tag(chosen.id, pick(NAMES))]);
      else if (step === 2 && (await save(app, [untag(chosen.id)]))) expected.deletedTags.add(chosen.id);
      else await save(app, [pick([log, log, unlog])(chosen.id, pick(DATES))]);
    },
    async import(app) {
      const importId = pick(['first', 'second']);
      if (below(3) === 0) return app.undoImport(importId);
      await save(app, [reflect(pick(DATES), unique()), checkIn(pick(DATES), 'evening', { day: 1 })], {
        importId,
      });
    },
    /** A later release sets a field that the others do not know, in the check-in that they all edit. */
    async writeLaterField(app) {
      const fields = { [unique()]: below(100) };
      const address = addressOf('checkins', { localDate: SHARED_DATE, kind: 'morning' });
      await app.transact((transaction) =>
        transaction.merge(address.record, {
          [address.row]: [{ id: newId(), at: 0, says: 'present', fields }],
        }),
      );
      Object.assign(expected.laterFields, fields);
    },
    moveClock: (app) => void (app.device.skew = (below(200) - 100) * 24 * HOUR),
    deliverLate: () => late.length > 0 && server.sync(late.splice(below(late.length), 1)[0]),
    backUpOrRestore: async () => (restore && below(2) ? restore() : (restore = await server.backUp())),
    changePassword() {
      password = bytes(32);
      changeKeys(new Keyring(wrappedKeys, bytes).setPassword(presentKey, password));
    },
    /** After a reset, someone starts an empty journal. The earlier one is merged into it at the end. */
    startEmptyJournal() {
      if (presentKey !== journalKey || below(3)) return;
      presentKey = bytes(32);
      actions.changePassword();
    },
  };
  const weighted = [...Object.keys(actions), ...Array(10).fill('sync'), 'addToText', 'rate', 'tag', 'tag'];

  for (let step = 0; step < STEPS; step++) {
    server.advance(below(HOUR));
    const app = pick(apps);
    const action = pick(weighted);
    // A tab syncs on what it last saw, but a person edits what is on the screen.
    if (action !== 'sync') await app.refresh();
    await actions[action](app);
  }

  faulty = false;
  devices.forEach(signIn);
  await takeJournal(apps[1], server, recordCipher(journalKey, bytes));
  for (const app of [...apps, ...apps]) await app.sync();
  const newcomer = new Device(server, newId);
  signIn(newcomer);
  const fresh = await newcomer.launch();
  await fresh.sync();
  for (const app of apps) {
    deepStrictEqual(await app.whenComplete(), fresh.journal.get(), 'A device differs from the server');
    deepStrictEqual(app.unsentChanges(), []);
  }
  judge(fresh, expected);
  return expected.written.size;
}

function judge(app, expected: Expectations) {
  for (const [word, date] of expected.written)
    ok(expected.erased.has(word) || wordsOf(textOn(app, date)).includes(word), `${word} is lost`);
  const morning = app.day(SHARED_DATE)?.morning;
  for (const [rating, value] of Object.entries(expected.ratings)) deepStrictEqual(morning[rating], value);
  const { settings, tags } = app.journal.get();
  ok(!expected.replacedZones.has(settings.timezone), 'A setting lost to one that it replaced');
  ok(!tags.some(({ id }) => expected.deletedTags.has(id)), 'A deleted tag is back');
  deepStrictEqual(new Set(tags.map(({ name }) => name.trim().toLowerCase())).size, tags.length);
  const { record, row } = addressOf('checkins', { localDate: SHARED_DATE, kind: 'morning' });
  const stored = fieldsOf(app.store.records.get(record)?.rows[row] ?? []);
  for (const [field, value] of Object.entries(expected.laterFields)) deepStrictEqual(stored[field], value);
}
