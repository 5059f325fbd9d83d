import Briefcase from 'lucide-react-native/icons/briefcase';
import Coffee from 'lucide-react-native/icons/coffee';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';

/** Not in the index, which is part of the first download. */
export const DAY_KIND_GLYPHS = {
  work: Briefcase,
  night: MoonStar,
  off: Coffee,
  leave: TreePalm,
  sick: Thermometer,
};
