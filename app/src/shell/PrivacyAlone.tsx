import { BackHandler } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PrivacyPage } from '../features/privacy/Privacy';
import { Themed, useAndroidBack } from '../ui';

/** What Health Connect's "privacy policy" link opens, in an activity of its own. */
export function PrivacyAlone() {
  // The app's own screens share this runtime, and would otherwise take the press.
  useAndroidBack(true, BackHandler.exitApp);
  return (
    <SafeAreaProvider>
      <Themed>
        <PrivacyPage onBack={BackHandler.exitApp} />
      </Themed>
    </SafeAreaProvider>
  );
}
