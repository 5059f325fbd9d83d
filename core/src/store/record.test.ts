import { isRows } from './record';

const EDIT = { id: 'a', at: 1, origin: 'imported', says: 'present', fields: { mood: 3 } };

test('rows may hold what a later release added', () => {
  expect(
    [
      {},
      { row: [] },
      {
        row: [
          { id: 'a', at: 1 },
          { ...EDIT, later: [] },
        ],
      },
    ].every(isRows),
  ).toBe(true);
});

test.each([
  ...[null, 7, 'rows', [[EDIT]], { row: EDIT }, { row: null }, { row: [null] }, { row: [[]] }].map((rows) => [
    rows,
  ]),
  ...['id', 'at'].map((field) => [{ row: [EDIT, { ...EDIT, [field]: undefined }] }]),
  ...Object.keys(EDIT).flatMap((field) =>
    [null, true, []].map((value) => [{ row: [EDIT], other: [{ ...EDIT, [field]: value }] }]),
  ),
])('%j is damage', (rows) => {
  expect(isRows(rows)).toBe(false);
});
