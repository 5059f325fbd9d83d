import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { IconButton } from './Button';
import { Inline } from './layout';
import { Text } from './Text';
import { space } from './theme';

interface Step {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  /** The title heads what follows. Otherwise it is announced when it changes. */
  heading?: boolean;
  back: Step;
  forward: Step;
}

export function Pager({ title, heading, back, forward }: Props) {
  return (
    <Inline spread gap="xs" style={{ marginHorizontal: -space.m }}>
      <IconButton icon={ChevronLeft} repeats {...back} />
      <Text center {...(heading ? { variant: 'strong', level: 2 } : { 'aria-live': 'polite' })}>
        {title}
      </Text>
      <IconButton icon={ChevronRight} repeats {...forward} />
    </Inline>
  );
}
