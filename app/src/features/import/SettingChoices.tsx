import type { OfferedSetting } from '@burnout/core/transfer';
import { CheckRow, Section } from '../../ui';

interface Props {
  offered: readonly OfferedSetting[];
  onChange: (key: OfferedSetting['key'], taken: boolean) => void;
}

export function SettingChoices({ offered, onChange }: Props) {
  if (offered.length === 0) return null;
  return (
    <Section title="Settings to bring back" rows>
      {offered.map(({ key, title, detail, taken }) => (
        <CheckRow
          key={key}
          title={title}
          detail={detail}
          checked={taken}
          onChange={(on) => onChange(key, on)}
        />
      ))}
    </Section>
  );
}
