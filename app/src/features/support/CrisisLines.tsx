import {
  COUNTRIES,
  countryFromCode,
  dialled,
  ELSEWHERE,
  HELPLINE_DIRECTORY,
  supportIn,
  type Country,
} from '@burnout/core/support';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { Linking } from 'react-native';
import { sharing } from '../../platform/sharing';
import { Button, Chip, Inline, Section, Stack, Text, toast } from '../../ui';

const CHOICES = [...Object.keys(COUNTRIES), ELSEWHERE].map(countryFromCode);

function open(url: string, what: string): void {
  Linking.openURL(url).catch(() => toast(`This device could not open that. Use ${what} on another.`));
}

/** A browser cannot tell whether there is a dialler, so the number is always on offer as well. */
function copy(number: string): void {
  sharing.copy(number).then(
    () => toast(`${number} copied`),
    () => toast(`That could not be copied. Dial ${number} on a phone.`),
  );
}

export function CrisisLines({
  country,
  onChoose,
}: {
  country: Country;
  onChoose: (country: Country) => void;
}) {
  const [choosing, setChoosing] = useState(false);
  const support = supportIn(country);
  return (
    <Section title="If you need someone now" aside={support?.name}>
      <Text>
        {`If you might harm yourself, or anyone is in danger, call ${support?.emergency ?? 'your local emergency number'} now. To talk, reach a crisis line.`}
      </Text>
      {support?.lines.map(({ name, number, takesTexts }, rank) => (
        <Stack key={number} gap="s">
          <Text variant="heading">{name}</Text>
          <Inline wrap>
            <Button
              kind={rank === 0 ? 'main' : 'plain'}
              icon={Phone}
              label={`Call ${number}`}
              onPress={() => open(`tel:${dialled(number)}`, number)}
            />
            {takesTexts && (
              <Button
                icon={MessageSquare}
                label={`Text ${number}`}
                onPress={() => open(`sms:${dialled(number)}`, number)}
              />
            )}
            <Button icon={Copy} label="Copy" spoken={`Copy ${number}`} onPress={() => copy(number)} />
          </Inline>
        </Stack>
      ))}
      <Stack gap="xs">
        <Text variant="small" tone="soft">
          {support
            ? 'If you cannot get through, or you are abroad, a directory lists other lines.'
            : 'A directory lists lines around the world. Without a connection, a doctor or the nearest hospital can help.'}
        </Text>
        <Button
          kind={support ? 'quiet' : 'main'}
          icon={ExternalLink}
          label={HELPLINE_DIRECTORY}
          onPress={() => open(`https://${HELPLINE_DIRECTORY}`, HELPLINE_DIRECTORY)}
        />
        <Button
          kind="quiet"
          label={choosing ? 'Hide countries' : 'Change country'}
          onPress={() => setChoosing(!choosing)}
        />
      </Stack>
      {choosing && (
        <Inline wrap role="radiogroup" aria-label="Country">
          {CHOICES.map((choice) => (
            <Chip
              key={choice}
              radio
              label={supportIn(choice)?.name ?? 'Another country'}
              checked={choice === country}
              onPress={() => onChoose(choice)}
            />
          ))}
        </Inline>
      )}
    </Section>
  );
}
