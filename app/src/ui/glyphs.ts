import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';

/** Icons that mean the same thing on every screen. */
export const CHECK_IN_GLYPHS = { morning: Sunrise, evening: Moon };
export const TAG_GLYPHS = { booster: BatteryCharging, drainer: BatteryLow };
export const SYNC_GLYPHS = {
  saved: CloudCheck,
  working: CloudUpload,
  offline: CloudOff,
  problem: CloudAlert,
};
