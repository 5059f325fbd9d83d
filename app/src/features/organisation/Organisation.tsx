import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useAccount } from '../../data/session';
import { openedJoinLink } from '../../platform/join-link';
import { Button, Note, Row, Screen, Section, Stack, Text } from '../../ui';
import { Awaited } from '../../ui/team';
import { Contribution } from './Contribution';
import { CreateForm } from './CreateForm';
import { CodeForm, Consent, type Offer } from './JoinForm';
import { Leave } from './Leave';
import { rejoinWords } from './Notices';
import { OwnPart } from './OwnPart';

const TITLE = 'Organisation';

export function Organisation() {
  const { navigate } = useNavigation();
  const { data: account, error, isFetching, refetch } = useAccount();
  const [offer, setOffer] = useState<Offer | null>(null);
  const close = () => setOffer(null);

  if (offer) {
    return (
      <Screen key="consent" title={TITLE} onBack={close}>
        <Consent offer={offer} onJoined={close} onCancel={close} />
      </Screen>
    );
  }
  if (!account) {
    return (
      <Screen title={TITLE}>
        <Awaited name="your organisation" problem={error?.message} fetching={isFetching} retry={refetch} />
      </Screen>
    );
  }
  if (account.org)
    return <Current name={account.org.name} admin={account.role === 'admin'} onOffer={setOffer} />;
  return (
    <Screen
      title={TITLE}
      subtitle={
        error ? undefined : 'You are not in an organisation. The app works just the same without one.'
      }
    >
      {error && (
        <Note title="Couldn't check whether you are in an organisation" text={error.message}>
          <Button kind="quiet" label="Try again" busy={isFetching} onPress={() => refetch()} />
        </Note>
      )}
      <Section title="Join your team">
        <CodeForm onFound={setOffer} />
        <Button kind="quiet" label="What would my employer see?" onPress={() => navigate('EmployerView')} />
      </Section>
      <CreateForm onCreated={() => navigate('Team')} />
    </Screen>
  );
}

function Current({
  name,
  admin,
  onOffer,
}: {
  name: string;
  admin: boolean;
  onOffer: (offer: Offer) => void;
}) {
  const { navigate } = useNavigation();
  const [hasCode, setHasCode] = useState(false);
  const rejoinBy = useAccount().data?.membership?.rejoinBy;
  const [invited] = useState(() => openedJoinLink.read() !== null);
  return (
    <Screen title={TITLE}>
      <Stack gap="s">
        <Text variant="heading">{`You are ${admin ? 'an admin' : 'a member'} of ${name}`}</Text>
        <Contribution />
      </Stack>
      {rejoinBy ? <Note title="Everyone has been asked to rejoin" text={rejoinWords(rejoinBy)} /> : null}
      {(rejoinBy || invited) && <CodeForm onFound={onOffer} />}
      <OwnPart />
      <Section title="The organisation" rows>
        <Row
          icon={Eye}
          title="What my employer sees"
          detail="With the team's real figures"
          onPress={() => navigate('EmployerView')}
        />
        {admin ? (
          <Row
            icon={Users}
            title="Team dashboard"
            detail="Trends and invite code"
            onPress={() => navigate('Team')}
          />
        ) : (
          !hasCode && <Row icon={KeyRound} title="I have an admin code" onPress={() => setHasCode(true)} />
        )}
      </Section>
      {hasCode && <CodeForm forAdmin onFound={onOffer} />}
      <Leave name={name} />
    </Screen>
  );
}
