import { timeInWords, type ClockTime } from '@burnout/core/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import { timePicker } from '../../platform/time-picker';
import { Dialog, Row, space, Stack, Text, TimeField, useTheme } from '../../ui';

interface Props {
  label: string;
  value: ClockTime;
  error: string | null;
  /** Null is typing that cannot be read as a time. */
  onChange: (time: ClockTime | null) => void;
}

/** The phone's own picker, or a typed time in a browser. */
export function ReminderTime({ label, value, error, onChange }: Props) {
  const [turning, setTurning] = useState<ClockTime | null>(null);
  const theme = useTheme();
  const picker = timePicker;
  if (!picker) {
    return (
      <View style={{ paddingVertical: space.s, borderBottomWidth: 1, borderColor: theme.rule }}>
        <TimeField label={label} value={value} error={error} onChange={onChange} />
      </View>
    );
  }

  const open = async () => {
    if (picker.kind === 'wheel') return setTurning(value);
    const time = await picker.ask(value);
    if (time) onChange(time);
  };
  const confirm = () => {
    onChange(turning);
    setTurning(null);
  };
  return (
    <Stack gap="s">
      <Row icon={Clock} title={label} value={timeInWords(value)} onPress={open} />
      {error && (
        <Text variant="small" tone="error" role="alert">
          {error}
        </Text>
      )}
      {picker.kind === 'wheel' && turning && (
        <Dialog
          title={label}
          action={{ label: 'Set time', onPress: confirm }}
          onCancel={() => setTurning(null)}
        >
          <picker.Wheel value={turning} onChange={setTurning} />
        </Dialog>
      )}
    </Stack>
  );
}
