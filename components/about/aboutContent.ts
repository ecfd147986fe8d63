import type { LucideIcon } from 'lucide-react-native';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';

type Statement = { icon: LucideIcon; title: string; detail: string };

export const LIMIT_STATEMENTS: Statement[] = [
  { icon: Send, title: 'It submits nothing for you', detail: 'You hand in the packet yourself.' },
  { icon: Ruler, title: 'It is not a survey', detail: 'Mapped lot lines can be several feet off.' },
  {
    icon: Landmark,
    title: 'It does not decide for the city',
    detail: 'No city has confirmed our rules. Ask yours before you build.',
  },
];

/** A summary of docs/privacy-policy.md. */
export const PRIVACY_STATEMENTS: Statement[] = [
  {
    icon: Smartphone,
    title: 'Jobs stay on this device',
    detail: 'Unless you share or back them up. No account, no ads.',
  },
  {
    icon: MapPin,
    title: 'We don’t keep your address',
    detail: 'Our server looks it up with the U.S. Census Bureau and public map offices.',
  },
  {
    icon: MapIcon,
    title: 'Google sees the map you view',
    detail: 'Satellite view is Google Maps. Using it is subject to the terms and policy below.',
  },
];

/** Section 3.2.2(a) of the Google Maps Platform terms requires both links. */
export const GOOGLE_LINKS = [
  { title: 'Google Maps Additional Terms', url: 'https://maps.google.com/help/terms_maps/' },
  { title: 'Google Privacy Policy', url: 'https://policies.google.com/privacy' },
];
