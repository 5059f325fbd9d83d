import ChartLine from 'lucide-react-native/icons/chart-line';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Settings from 'lucide-react-native/icons/settings-2';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { TAG_GLYPHS, type Glyph } from '../ui';
import type { RouteName } from './routes';

export interface Destination {
  name: RouteName;
  label: string;
  /** For the tab bar, where the label does not fit. */
  shortLabel?: string;
  icon: Glyph;
  adminOnly?: boolean;
}

/** The tabs on a phone and the sidebar on a wide window, in order. */
export const DESTINATIONS: Destination[] = [
  { name: 'Today', label: 'Today', icon: Sun },
  { name: 'Trend', label: 'Trend', icon: ChartLine },
  { name: 'Tags', label: 'Boosters & Drainers', shortLabel: 'Boosters', icon: TAG_GLYPHS.booster },
  { name: 'Insights', label: 'Insights', icon: Lightbulb },
  { name: 'Team', label: 'Team', icon: Users, adminOnly: true },
  { name: 'Settings', label: 'Settings', icon: Settings },
];

export function isDestination(name: string | undefined): boolean {
  return DESTINATIONS.some((destination) => destination.name === name);
}
