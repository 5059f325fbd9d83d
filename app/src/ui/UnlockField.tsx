import { Field } from './Field';
import { Stack } from './layout';
import { PasswordField } from './PasswordField';
import { Segmented } from './Segmented';

const WAYS = [
  { value: 'recoveryKey', label: 'Recovery key' },
  { value: 'earlierPassword', label: 'Earlier password' },
] as const;

interface Value {
  by: (typeof WAYS)[number]['value'];
  typed: string;
}

interface Props {
  value: Value;
  onChange: (value: Value) => void;
  onSubmit: () => void;
  error: string | null;
}

/** Takes either of the two things that open a locked journal. */
export function UnlockField({ value: { by, typed }, onChange, onSubmit, error }: Props) {
  const field = {
    value: typed,
    onChangeText: (typed: string) => onChange({ by, typed }),
    onSubmitEditing: onSubmit,
    error,
  };
  return (
    <Stack>
      <Segmented
        label="Open it with"
        options={WAYS}
        value={by}
        onChange={(by) => onChange({ by, typed: '' })}
      />
      {by === 'recoveryKey' ? (
        <Field
          {...field}
          label="Your recovery key"
          hint="Eight groups of four letters and digits."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
        />
      ) : (
        <PasswordField
          {...field}
          label="Your earlier password"
          hint="The one that you had before the reset."
        />
      )}
    </Stack>
  );
}
