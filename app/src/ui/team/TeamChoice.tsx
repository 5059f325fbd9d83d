import { Chip, Inline, Stack, Text } from '..';

interface Props {
  label: string;
  teams: readonly { id: number; name: string }[];
  /** What choosing none of them is called. */
  none: string;
  /** Undefined until a choice is made. */
  value: number | null | undefined;
  onChange: (id: number | null) => void;
}

export function TeamChoice({ label, teams, none, value, onChange }: Props) {
  if (teams.length === 0) return null;
  const sorted = [...teams].sort((a, b) => a.name.localeCompare(b.name));
  return (
    <Stack gap="s">
      <Text variant="strong" aria-hidden>
        {label}
      </Text>
      <Inline wrap role="radiogroup" aria-label={label}>
        {[...sorted, { id: null, name: none }].map(({ id, name }) => (
          <Chip key={id ?? 'none'} radio label={name} checked={id === value} onPress={() => onChange(id)} />
        ))}
      </Inline>
    </Stack>
  );
}
