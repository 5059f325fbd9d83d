import { View } from 'react-native';
import { Inline, Segmented, Stack, Text, useWide } from '../../ui';

interface Props<T> {
  name: string;
  detail: string;
  /** Shows `detail` as an error, because the person has yet to choose. */
  needed?: boolean;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange: (value: T) => void;
}

/** A name from the file, and what it should become. */
export function Choice<T>({ name, detail, needed, ...control }: Props<T>) {
  const wide = useWide();
  return (
    <Stack gap={wide ? 'l' : 'xs'} style={wide && { flexDirection: 'row', alignItems: 'center' }}>
      <Inline spread wrap gap="xs" style={wide && { flex: 1 }}>
        <Text>{name}</Text>
        <Text variant="small" tone={needed ? 'error' : 'soft'}>
          {detail}
        </Text>
      </Inline>
      <View style={wide && { flex: 1 }}>
        <Segmented label={name} {...control} />
      </View>
    </Stack>
  );
}
