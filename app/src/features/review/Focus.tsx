import type { LocalDate } from '@burnout/core/calendar';
import { LIMITS } from '@burnout/core/journal';
import { focusChange, type FocusOffer } from '@burnout/core/review';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useJournalStore } from '../../data/journal';
import { Button, CheckRow, Dialog, Field, overLimit, Section, toast, trySaving } from '../../ui';

interface Props {
  /** The week under review. */
  monday: LocalDate;
  focus: string | null;
  offers: FocusOffer[];
}

/** One of the offers, or the person's own words. Ticking another replaces it. */
export function Focus({ monday, focus, offers }: Props) {
  const store = useJournalStore();
  const [typed, setTyped] = useState<string | null>(null);
  const own = focus && !offers.some(({ text }) => text === focus) ? focus : null;
  const choose = async (text: string) => {
    if (overLimit(text, LIMITS.goal) || !(await trySaving(store.save([focusChange(monday, text)])))) return;
    setTyped(null);
    if (text.trim()) toast('Today will show it all week');
  };
  return (
    <Section title="One focus for the week ahead" rows>
      {[...offers, ...(own ? [{ text: own, reason: undefined }] : [])].map(({ text, reason }) => (
        <CheckRow
          key={text}
          title={text}
          detail={reason}
          checked={text === focus}
          onChange={(checked) => choose(checked ? text : '')}
        />
      ))}
      <Button
        kind="quiet"
        icon={Pencil}
        label={own ? 'Change the words' : 'Write your own'}
        onPress={() => setTyped(own ?? '')}
      />
      {typed !== null && (
        <Dialog
          title="One focus for the week"
          action={{ label: 'Save', onPress: () => choose(typed), disabled: !typed.trim() }}
          onCancel={() => setTyped(null)}
        >
          <Field
            label="Focus"
            hint="Small is fine."
            limit={LIMITS.goal}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => typed.trim() && choose(typed)}
            autoFocus
          />
        </Dialog>
      )}
    </Section>
  );
}
