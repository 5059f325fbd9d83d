import {
  addDays,
  between,
  CHECK_IN_KINDS,
  CHECK_IN_NAMES,
  isSlotOpen,
  longDate,
  onDate,
  openSlots,
  timeInWords,
  windowOn,
  type LocalDate,
  type Slot,
} from '@burnout/core/calendar';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { useNearDayName, useSchedule } from '../../data/clock';
import { isSameForm, useDrafts } from '../../data/drafts';
import { useFromJournal } from '../../data/journal';
import { CHECK_IN_GLYPHS, Chip, Inline, Row, Section, space, Text } from '../../ui';
import { GoalDialog } from './GoalDialog';

const DAYS_TO_MENTION = 7;

/** Today's other check-in, the two days that can be backfilled, and drafts from any date. */
export function CheckIns({ now }: { now: Slot }) {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const slots = openSlots(now);
  const done = useFromJournal(({ days }) =>
    CHECK_IN_KINDS.filter((kind) => onDate(days, now.localDate)?.[kind]),
  );
  const open = (slot: Slot) => navigation.navigate('CheckIn', slot);
  const nameOf = useNearDayName();
  const earlierDates = [...new Set(slots.map((slot) => slot.localDate))].slice(1);

  return (
    <Section title="Check-ins" rows>
      {CHECK_IN_KINDS.map((kind) => {
        const slot = { localDate: now.localDate, kind };
        const row = { icon: CHECK_IN_GLYPHS[kind], title: CHECK_IN_NAMES[kind] };
        if (!isSlotOpen(slot, now)) {
          return (
            <Row key={kind} {...row} detail={`Opens at ${timeInWords(windowOn(slot, schedule).opens)}`} />
          );
        }
        if (done.includes(kind))
          return <Row key={kind} {...row} detail="Done" value="Edit" onPress={() => open(slot)} />;
        return (
          kind !== now.kind && (
            <Row key={kind} {...row} detail="Not entered" value="Backfill" onPress={() => open(slot)} />
          )
        );
      })}
      <Drafts now={now} due={!done.includes(now.kind)} onOpen={open} />
      <TextsToTidy today={now.localDate} onOpen={open} />
      {earlierDates.map((localDate) => (
        <EarlierDay key={localDate} localDate={localDate} name={nameOf(localDate)} />
      ))}
    </Section>
  );
}

/** The due check-in's draft is on its card instead. */
function Drafts({ now, due, onOpen }: { now: Slot; due: boolean; onOpen: (slot: Slot) => void }) {
  const { drafts } = useDrafts();
  const [goalDate, setGoalDate] = useState<LocalDate | null>(null);
  return (
    <>
      {drafts
        .filter((draft) => !due || !isSameForm(draft, now))
        .map(({ localDate, kind }) => (
          <Row
            key={localDate + kind}
            icon={PencilLine}
            title={`Unsaved ${kind} draft`}
            detail={longDate(localDate, now.localDate)}
            onPress={() => (kind === 'goal' ? setGoalDate(localDate) : onOpen({ localDate, kind }))}
          />
        ))}
      {goalDate && <GoalDialog localDate={goalDate} onClose={() => setGoalDate(null)} />}
    </>
  );
}

/** A reflection that was written in two places would otherwise pass unnoticed. */
function TextsToTidy({ today, onOpen }: { today: LocalDate; onOpen: (slot: Slot) => void }) {
  const untidy = useFromJournal(({ days }) =>
    between(days, addDays(today, -DAYS_TO_MENTION), today).filter((day) => day.reflection?.conflicted),
  );
  return untidy.map(({ localDate }) => (
    <Row
      key={localDate}
      icon={PencilLine}
      title="Two reflections, both kept"
      detail={longDate(localDate, today)}
      onPress={() => onOpen({ localDate, kind: 'evening' })}
    />
  ));
}

const EarlierDay = memo(function EarlierDay({ localDate, name }: { localDate: LocalDate; name: string }) {
  const navigation = useNavigation();
  const day = useFromJournal(({ days }) => onDate(days, localDate));
  // A day with nothing missing asks for nothing. Trend corrects it.
  if (day?.morning && day.evening) return null;
  return (
    <Inline spread wrap style={{ paddingTop: space.m }}>
      <Text style={{ minWidth: 88 }}>{name}</Text>
      <Inline wrap style={{ flexShrink: 1 }}>
        {CHECK_IN_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon={day?.[kind] ? Check : Plus}
            label={kind === 'morning' ? 'Morning' : 'Evening'}
            spoken={`${day?.[kind] ? 'Edit' : 'Backfill'} ${name} ${kind}`}
            onPress={() => navigation.navigate('CheckIn', { localDate, kind })}
          />
        ))}
      </Inline>
    </Inline>
  );
});
