import { BANDS, ENTRY_SCHEMAS, KEY_FIELDS, LIMITS, TAG_KINDS, TRENDS } from '@burnout/core/journal';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import openApi from '../../../../server/openapi.json';

const { schemas } = openApi.components;
const NAMES = {
  tags: 'Tag',
  checkins: 'CheckIn',
  goals: 'Goal',
  reflections: 'Reflection',
  taglogs: 'TagLog',
  healthdays: 'HealthDay',
  scores: 'Score',
  insights: 'Insight',
  settings: 'Settings',
};

test('the API types are current: `npm run api-types -w app` makes them', () => {
  const cwd = join(__dirname, '../../..');
  const { status, stderr } = spawnSync('npm run -s api-types -- --check', {
    cwd,
    shell: true,
    encoding: 'utf8',
  });
  expect({ status, stderr }).toMatchObject({ status: 0 });
});

test('the app has the server’s limits', () => {
  const health = schemas.HealthDay.properties;
  expect(LIMITS).toEqual({
    goal: schemas.Goal.properties.text.maxLength,
    reflection: schemas.Reflection.properties.text.maxLength,
    tagName: schemas.Tag.properties.name.maxLength,
    insightText: schemas.Insight.properties.pattern.maxLength,
    minutes: health.sleepMinutes.maximum,
    steps: health.steps.maximum,
    hrvMs: health.hrvMs.maximum,
  });
  expect(LIMITS.insightText).toBe(schemas.Insight.properties.suggestion.maxLength);
  expect(LIMITS.minutes).toBe(health.exerciseMinutes.maximum);
  expect([BANDS, TRENDS, TAG_KINDS]).toEqual([schemas.Band.enum, schemas.Trend.enum, schemas.TagKind.enum]);
});

test('the app has the server’s tables', () => {
  expect(Object.keys(ENTRY_SCHEMAS).sort()).toEqual([...schemas.Table.enum].sort());
});

test.each(Object.entries(NAMES))('%s have the server’s fields and key', (table, name) => {
  const fields = [...Object.keys(ENTRY_SCHEMAS[table].entries), 'updatedAt'];
  expect(fields.sort()).toEqual(Object.keys(schemas[name].properties).sort());
  const key = [...KEY_FIELDS[table], 'updatedAt', 'deleted'];
  expect(key.sort()).toEqual([...schemas[`${name}Tombstone`].required].sort());
});
