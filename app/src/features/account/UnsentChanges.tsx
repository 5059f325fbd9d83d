import { CHECK_IN_NAMES, withWeekday, type CheckInKind } from '@burnout/core/calendar';
import { counted, definitionOf } from '@burnout/core/journal';
import type { Unsent } from '@burnout/core/store';
import { useJournal } from '../../data/journal';
import { useUnsent } from '../../data/sync';
import { Note, Row, Section } from '../../ui';

const SHOWN = 20;

/** What the account does not have yet, by name and date. */
export function UnsentChanges() {
  const changes = useUnsent();
  const refused = changes.filter((change) => change.refused !== undefined);
  const waiting = changes.filter((change) => change.refused === undefined);
  return (
    <>
      {refused[0] && (
        <>
          <Note
            problem
            text={`${refused[0].refused} These entries stay on this device, and are tried again each time the app starts.`}
          />
          <Changes title="Refused by the server" changes={refused} />
        </>
      )}
      {waiting.length > 0 && <Changes title="Waiting to be sent" changes={waiting} />}
    </>
  );
}

// Settings and tags have no date, and come first.
const dateOf = ({ key }: Unsent) => key.localDate ?? '9';
const newestFirst = (a: Unsent, b: Unsent) => Number(dateOf(a) < dateOf(b)) - Number(dateOf(a) > dateOf(b));

function Changes({ title, changes }: { title: string; changes: Unsent[] }) {
  const { tags } = useJournal();
  const nameOf = ({ table, key }: Unsent) =>
    table === 'checkins'
      ? CHECK_IN_NAMES[key.kind as CheckInKind]
      : (tags.find(({ id }) => id === (key.tagId ?? key.id))?.name ?? definitionOf(table).names[0]);
  return (
    <Section title={title} aside={counted(changes.length, 'change')} rows>
      {[...changes]
        .sort(newestFirst)
        .slice(0, SHOWN)
        .map((change) => {
          const { localDate } = change.key;
          return (
            <Row
              key={JSON.stringify([change.table, change.key])}
              title={nameOf(change)}
              detail={localDate && withWeekday(localDate)}
              value={change.removed ? 'Removed' : undefined}
            />
          );
        })}
      {changes.length > SHOWN && <Row title={`And ${changes.length - SHOWN} more`} />}
    </Section>
  );
}
