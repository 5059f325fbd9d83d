import { counted, foldName } from '@burnout/core/journal';
import { MIN_DAYS_EACH_SIDE } from '@burnout/core/tags';
import type { ImportPlan, TagChoices } from '@burnout/core/transfer';
import { useState } from 'react';
import { CheckRow, Field, Folded, Section, Text } from '../../ui';
import { Choice } from './Choice';

const KINDS = [
  { value: 'booster', label: 'Booster' },
  { value: 'drainer', label: 'Drainer' },
  { value: 'leaveOut', label: 'Leave out' },
] as const;
const FIRST = 8;

interface Props {
  newTags: ImportPlan['newTags'];
  /** The kinds were worked out from the moods, and not given in the file. */
  suggested: boolean;
  choices: TagChoices;
  onChange: (choices: TagChoices) => void;
}

export function TagSorting({ newTags, suggested, choices, onChange }: Props) {
  const [search, setSearch] = useState('');
  const isOut = ({ tag }: (typeof newTags)[number]) => choices.get(tag.id) === 'leaveOut';
  const rare = newTags.filter(({ logCount }) => logCount < MIN_DAYS_EACH_SIDE);
  const found = newTags.filter(({ tag }) => foldName(tag.name).includes(foldName(search)));
  const many = newTags.length > FIRST;

  function leaveOutRare(out: boolean) {
    const next = new Map(choices);
    for (const { tag } of rare) {
      if (out) next.set(tag.id, 'leaveOut');
      else next.delete(tag.id);
    }
    onChange(next);
  }

  return (
    <Section
      title="New boosters and drainers"
      aside={`${newTags.filter((found) => !isOut(found)).length} of ${newTags.length}`}
    >
      {suggested && (
        <Text variant="small" tone="soft">
          Each one’s kind is suggested from how those days, and the days after, went for you. Change any that
          look wrong.
        </Text>
      )}
      {many && rare.length > 0 && (
        <CheckRow
          title={`Leave out the ${rare.length} logged on fewer than ${MIN_DAYS_EACH_SIDE} days`}
          detail="That is too few to show an effect."
          checked={rare.every(isOut)}
          onChange={leaveOutRare}
        />
      )}
      {many && (
        <Field
          label="Find one"
          value={search}
          onChangeText={setSearch}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {found.length === 0 && <Text tone="soft">None has that in its name.</Text>}
      <Folded items={found} first={FIRST} name="boosters and drainers">
        {({ tag, logCount }) => (
          <Choice
            key={tag.id}
            name={tag.name}
            detail={counted(logCount, 'day')}
            options={KINDS}
            value={choices.get(tag.id) ?? tag.kind}
            onChange={(kind) => onChange(new Map(choices).set(tag.id, kind))}
          />
        )}
      </Folded>
    </Section>
  );
}
