import { Text } from './Text';
import { space } from './theme';

export function NotMedicalNotice() {
  return (
    <Text variant="small" tone="soft" style={{ paddingTop: space.m }}>
      This app is a wellbeing tool, not a medical device. It does not diagnose or treat. If you are
      struggling, talk to a doctor or a qualified professional.
    </Text>
  );
}
