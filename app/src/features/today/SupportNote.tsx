import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { Button, Note } from '../../ui';

export function SupportNote() {
  const navigation = useNavigation();
  return (
    <Note
      icon={HeartHandshake}
      title="You don't have to carry this alone"
      text="If you are struggling, talk to a doctor or a qualified professional. This app is a wellbeing tool, not a medical device."
    >
      <Button kind="quiet" label="Find support" onPress={() => navigation.navigate('Support')} />
    </Note>
  );
}
