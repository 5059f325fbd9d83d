import { figure, fullDate } from '@burnout/core/calendar';
import { counted, entryCount, type Settings } from '@burnout/core/journal';
import {
  chosenEntries,
  countOf,
  earlierChoices,
  FORMAT_NAMES,
  isDiary,
  placeMoods,
  planImport,
  RESTORED_TABLES,
  tableName,
  takenSettings,
  withTagChoices,
} from '@burnout/core/transfer';
import type { Choices, ImportPlan, Mood } from '@burnout/core/transfer';
import { useDeferredValue, useMemo, useState } from 'react';
import { useJournalStore } from '../../data/journal';
import { Button, Note, Row, Screen, Section, Stack, Text } from '../../ui';
import { MoodPlacing } from './MoodPlacing';
import { Remarks } from './Remarks';
import { ScaleChoices } from './ScaleChoices';
import { SettingChoices } from './SettingChoices';
import { TagSorting } from './TagSorting';
import type { OpenFile } from './use-import';

/** Moods with no rating come first, and then the rest from best to worst. */
const neededFirst = (moods: Mood[]) => [...moods].sort((a, b) => (b.rating ?? 6) - (a.rating ?? 6));

function Span({ span }: Pick<ImportPlan, 'span'>) {
  if (!span) return null;
  const { days, first, last } = span;
  return (
    <Stack gap="xs">
      <Text variant="figure">{`${figure(days)} ${days === 1 ? 'day' : 'days'}`}</Text>
      <Text>{first === last ? fullDate(first) : `${fullDate(first)} to ${fullDate(last)}`}</Text>
    </Stack>
  );
}

interface Props {
  file: OpenFile;
  onConfirm: (file: OpenFile, choices: Choices) => void;
  onChoose: () => void;
  onCancel: () => void;
}

/** Why some of a table's entries in the file are not added. */
function leftAlone(alreadyThere: number, deleted: number): string {
  return [
    alreadyThere > 0 && `${figure(alreadyThere)} already here, and left unchanged`,
    deleted > 0 && `${figure(deleted)} that you deleted, and left out`,
  ]
    .filter(Boolean)
    .join('. ');
}

export function Preview({ file, onConfirm, onChoose, onCancel }: Props) {
  const { name, reading, existing } = file;
  const store = useJournalStore();
  const [earlier] = useState(() => earlierChoices(reading, existing));
  const [placed, setPlaced] = useState(earlier.moods);
  const [choices, setChoices] = useState(earlier.tags);
  const [uses, setUses] = useState(earlier.scales);
  const [ticked, setTicked] = useState<Partial<Record<keyof Settings, boolean>>>({});
  const moods = useMemo(
    () => placeMoods(neededFirst(placeMoods(reading.moods, earlier.moods)), placed),
    [reading, earlier, placed],
  );
  // Deferred, so that a tap on a mood shows at once, before years of entries are worked out again.
  const settled = useDeferredValue(placed);
  const settledUses = useDeferredValue(uses);
  const plan = useMemo(
    () => planImport(chosenEntries(reading, { moods: settled, scales: settledUses }), existing, store),
    [reading, settled, settledUses, existing, store],
  );
  const offered = plan.settings.map((setting) => ({
    ...setting,
    taken: ticked[setting.key] ?? setting.taken,
  }));
  const settings = takenSettings(offered);
  const additions = useMemo(() => withTagChoices(plan.additions, choices), [plan, choices]);
  const count = countOf(additions);
  const unplaced = moods.filter(({ rating }) => !rating).length;
  const nothingNew = count + unplaced + Object.keys(settings).length === 0;
  const tables = RESTORED_TABLES.filter(
    (table) => additions[table].length + plan.alreadyThere[table] + plan.deleted[table] > 0,
  );
  const { problems, shortened, notes } = reading;
  const caveats = [
    problems.length > 0 && `${counted(problems.length, 'row')} will be left out`,
    shortened.length > 0 && `${counted(shortened.length, 'text')} will be shortened`,
  ].filter(Boolean);

  return (
    <Screen
      title="Preview"
      subtitle={`${FORMAT_NAMES[reading.format]}: ${name}`}
      onBack={onCancel}
      footer={
        nothingNew ? (
          <Button kind="main" label="Choose another file" onPress={onChoose} />
        ) : (
          <>
            {unplaced > 0 && (
              <Text variant="small" tone="soft" center role="status">
                {`Place ${counted(unplaced, 'more mood')} first.`}
              </Text>
            )}
            <Button
              kind="main"
              label={unplaced > 0 || count === 0 ? 'Import' : `Import ${entryCount(count)}`}
              disabled={unplaced > 0}
              onPress={() => onConfirm(file, { moods: placed, scales: uses, tags: choices, settings })}
            />
          </>
        )
      }
    >
      <Span span={plan.span} />
      {nothingNew && (
        <Note
          text={
            tables.length > 0
              ? 'There is nothing new to add from this file.'
              : 'Nothing in this file can be imported.'
          }
        />
      )}
      {!nothingNew && caveats.length > 0 && (
        <Note text={`${caveats.join(', and ')}. The reasons are below.`} />
      )}
      {moods.length > 0 && (
        <MoodPlacing moods={moods} onPlace={(mood, rating) => setPlaced(new Map(placed).set(mood, rating))} />
      )}
      {reading.scales.length > 0 && <ScaleChoices scales={reading.scales} uses={uses} onChange={setUses} />}
      {tables.length > 0 && (
        <Section title="What will be added" rows>
          {tables.map((table) => (
            <Row
              key={table}
              title={tableName(table)}
              value={figure(additions[table].length)}
              detail={leftAlone(plan.alreadyThere[table], plan.deleted[table])}
            />
          ))}
        </Section>
      )}
      <SettingChoices offered={offered} onChange={(key, taken) => setTicked({ ...ticked, [key]: taken })} />
      <Remarks
        title="Rows that cannot be read"
        advice="You can mend these and import the file again. Nothing is added twice."
        remarks={problems}
      />
      <Remarks
        title="Text that is too long"
        advice="Keep the file if you want the full text."
        remarks={shortened}
      />
      <Remarks title="Also worth knowing" remarks={notes} />
      {reading.format !== 'export' && plan.newTags.length > 0 && (
        <TagSorting
          newTags={plan.newTags}
          suggested={isDiary(reading)}
          choices={choices}
          onChange={setChoices}
        />
      )}
    </Screen>
  );
}
