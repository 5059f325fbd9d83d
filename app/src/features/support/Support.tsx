import { countryFromCode, guessCountry, type Country } from '@burnout/core/support';
import { useEffect, useState } from 'react';
import { useJournal, useJournalLoad } from '../../data/journal';
import { useAccount } from '../../data/session';
import { useSettingsStore } from '../../data/settings';
import { waitingCountry } from '../../data/support-country';
import { useFirstPull } from '../../data/sync';
import { NotMedicalNotice, Screen, Section, Text, trySaving } from '../../ui';
import { CrisisLines } from './CrisisLines';

/** Needs no account and no connection. */
export function Support() {
  return <SupportPage />;
}

/** The same outside the navigator, as over the app lock. */
export function SupportPage({ onBack }: { onBack?: () => void }) {
  const hasJournal = useJournalLoad().status === 'ready';
  return (
    <Screen title="Support" subtitle="You do not have to be at your worst to ask for help." onBack={onBack}>
      {hasJournal ? <SavedCountry /> : <ChosenCountry saved={null} save={waitingCountry.keep} />}
      {hasJournal && <AtWork />}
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

/** The contact that the person's employer has given. */
function AtWork() {
  const account = useAccount().data;
  if (!account?.org || !account.membership?.supportContact) return null;
  return (
    <Section title={`From ${account.org.name}`}>
      <Text selectable>{account.membership.supportContact}</Text>
    </Section>
  );
}

function SavedCountry() {
  const { settings } = useJournal();
  const store = useSettingsStore();
  const { pulledOnce } = useFirstPull();
  const inSettings = (country: Country) => store.change({ country }).then(waitingCountry.clear);
  return <ChosenCountry saved={settings.country} save={pulledOnce ? inSettings : waitingCountry.keep} />;
}

/** A choice shows at once, even where it cannot be saved. */
function ChosenCountry({ saved, save }: { saved: string | null; save: (country: Country) => Promise<void> }) {
  const [chosen, setChosen] = useState<string | null>(null);
  useEffect(() => {
    // Storage that fails must not keep anyone from a crisis line.
    waitingCountry.read().then(
      (waiting) => setChosen((since) => since ?? waiting),
      () => undefined,
    );
  }, []);
  const [guess] = useState(() => {
    const { timeZone, locale } = Intl.DateTimeFormat().resolvedOptions();
    return guessCountry(timeZone, locale);
  });
  return (
    <CrisisLines
      country={countryFromCode(chosen ?? saved ?? guess)}
      onChoose={(country) => {
        setChosen(country);
        void trySaving(save(country));
      }}
    />
  );
}
