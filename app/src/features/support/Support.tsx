import { countryFromCode, guessCountry, type Country } from '@burnout/core/support';
import { useState } from 'react';
import { useJournal, useJournalLoad } from '../../data/journal';
import { useSettingsStore } from '../../data/settings';
import { NotMedicalNotice, Screen, Section, Text, trySaving } from '../../ui';
import { CrisisLines } from './CrisisLines';

/** Needs no account and no connection. */
export function Support() {
  const hasJournal = useJournalLoad().status === 'ready';
  return (
    <Screen title="Support" subtitle="You do not have to be at your worst to ask for help.">
      {hasJournal ? <SavedCountry /> : <ChosenCountry saved={null} />}
      <Section title="If it has been hard for a while">
        <Text>
          Talk to a doctor or another qualified professional, such as a counsellor or an occupational health
          adviser. Tiredness and low mood have many causes, which an app cannot tell apart.
        </Text>
        <Text>
          It helps to say how long it has gone on, how you are sleeping, and what has become hard to do.
        </Text>
      </Section>
      <NotMedicalNotice />
    </Screen>
  );
}

function SavedCountry() {
  const { settings } = useJournal();
  const store = useSettingsStore();
  return (
    <ChosenCountry saved={settings.country} onChoose={(country) => trySaving(store.change({ country }))} />
  );
}

/** A choice shows at once, even where it cannot be saved. */
function ChosenCountry({ saved, onChoose }: { saved: string | null; onChoose?: (country: Country) => void }) {
  const [chosen, setChosen] = useState<Country | null>(null);
  const [guess] = useState(() => {
    const { timeZone, locale } = Intl.DateTimeFormat().resolvedOptions();
    return guessCountry(timeZone, locale);
  });
  return (
    <CrisisLines
      country={chosen ?? (saved ? countryFromCode(saved) : guess)}
      onChoose={(country) => {
        setChosen(country);
        onChoose?.(country);
      }}
    />
  );
}
