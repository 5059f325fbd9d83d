import type { LocalDate } from '@burnout/core/calendar';
import { TAG_KINDS, type Tag, type TagKind } from '@burnout/core/journal';
import { byUse, checkTagName, nameMatches, startersLeft } from '@burnout/core/tags';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { newId, useJournal, useJournalStore } from '../../data/journal';
import { Chip, Dialog, Field, Inline, Section, trySaving } from '../../ui';

const CHIPS_SHOWN = 8;
const FEWEST_CHIPS = 4;
const TITLES = { booster: 'What lifted you?', drainer: 'What drained you?' };

interface Props {
  today: LocalDate;
  logged: ReadonlySet<string>;
  onChange: (tagId: string, logged: boolean) => void;
}

/** Starters to fill a row that the person's own tags would leave nearly empty. A tap makes one their own. */
function startersFor(tags: readonly Tag[]): Tag[] {
  return TAG_KINDS.flatMap((kind) => {
    const own = tags.filter((tag) => tag.kind === kind).length;
    return startersLeft(tags)
      .filter((starter) => starter.kind === kind)
      .slice(0, Math.max(0, FEWEST_CHIPS - own))
      .map((starter) => ({ ...starter, id: newId(), archived: false }));
  });
}

/** The most used tags as chips. The rest, and new ones, are one tap further. */
export const TagPicker = memo(function TagPicker({ today, logged, onChange }: Props) {
  const journal = useJournal();
  const store = useJournalStore();
  const [adding, setAdding] = useState<TagKind | null>(null);
  const [touched, setTouched] = useState<string[]>([]);
  const [starters] = useState(() => startersFor(journal.tags));
  const own = [...byUse(journal, today), ...journal.tags.filter((tag) => tag.archived && logged.has(tag.id))];
  // A starter keeps its place once it is tapped, and goes if its name arrives in some other way.
  const tags = [
    ...own.filter(({ id }) => !starters.some((starter) => starter.id === id)),
    ...starters.filter(({ id, name }) => !checkTagName(name, journal.tags, id).problem),
  ];

  const toggle = (id: string, on: boolean) => {
    setTouched([...touched, id]);
    onChange(id, on);
  };
  const pick = async (tag: Tag) => {
    const usable = journal.tags.some(({ id, archived }) => id === tag.id && !archived);
    if (!usable && !(await trySaving(store.save([{ table: 'tags', put: { ...tag, archived: false } }]))))
      return;
    toggle(tag.id, true);
    setAdding(null);
  };

  return (
    <>
      {TAG_KINDS.map((kind) => {
        const ofKind = tags.filter((tag) => tag.kind === kind);
        const shown = ofKind.filter(
          (tag, rank) => rank < CHIPS_SHOWN || logged.has(tag.id) || touched.includes(tag.id),
        );
        return (
          <Section key={kind} title={TITLES[kind]} aside="Optional">
            <Inline wrap>
              {shown.map((tag) => (
                <Chip
                  key={tag.id}
                  label={tag.name}
                  checked={logged.has(tag.id)}
                  onPress={() => (logged.has(tag.id) ? toggle(tag.id, false) : pick(tag))}
                />
              ))}
              <Chip
                icon={Plus}
                label={shown.length < ofKind.length ? `More ${kind}s` : `New ${kind}`}
                onPress={() => setAdding(kind)}
              />
            </Inline>
          </Section>
        );
      })}
      {adding && (
        <FindOrAdd
          kind={adding}
          unlogged={own.filter((tag) => !logged.has(tag.id))}
          onPick={pick}
          onCancel={() => setAdding(null)}
        />
      )}
    </>
  );
});

interface FindProps {
  kind: TagKind;
  unlogged: Tag[];
  onPick: (tag: Tag) => void;
  onCancel: () => void;
}

function FindOrAdd({ kind, unlogged, onPick, onCancel }: FindProps) {
  const { tags } = useJournal();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);
  // One id for whatever this dialog makes, so that Enter pressed twice makes one tag.
  const [id] = useState(newId);
  const fresh = (name: string): Tag => ({ id, name, kind, archived: false });
  const ofKind = (tag: Pick<Tag, 'kind'>) => tag.kind === kind;
  const offers = [
    ...unlogged.filter(ofKind).slice(typed ? 0 : CHIPS_SHOWN),
    ...startersLeft(tags)
      .filter(ofKind)
      .map(({ name }) => fresh(name)),
  ];

  const add = () => {
    const check = checkTagName(typed, tags);
    if (check.problem === null) onPick(fresh(check.name));
    else if (!('twin' in check)) setError(check.message);
    else if (ofKind(check.twin)) onPick(check.twin);
    else setError(`“${check.twin.name}” is one of your ${check.twin.kind}s. Give this ${kind} another name.`);
  };
  return (
    <Dialog title={`Add a ${kind}`} action={{ label: 'Add', onPress: add }} onCancel={onCancel}>
      <Field
        label="Name"
        placeholder="Type one, or pick below"
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
        onSubmitEditing={add}
      />
      <Inline wrap>
        {offers
          .filter((tag) => nameMatches(tag, typed))
          .slice(0, 2 * CHIPS_SHOWN)
          .map((tag) => (
            <Chip key={tag.name} label={tag.name} onPress={() => onPick(tag)} />
          ))}
      </Inline>
    </Dialog>
  );
}
