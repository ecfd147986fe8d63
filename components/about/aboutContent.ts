import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Landmark from 'lucide-react-native/icons/landmark';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';

type Statement = { icon: LucideIcon; title: string; detail: string };

export const ABOUT_SECTIONS: { title: string; statements: Statement[] }[] = [
  {
    title: 'What Cornerpost does not do',
    statements: [
      {
        icon: Send,
        title: 'It submits nothing for you',
        detail: 'You take or send the packet to the permit office yourself.',
      },
      {
        icon: Ruler,
        title: 'It is not a survey',
        detail:
          'Lot lines come from public maps and may be several feet off. Plans and packets are approximate.',
      },
      {
        icon: Landmark,
        title: 'It does not decide for the city',
        detail:
          'Rules change, and no city has confirmed ours. Confirm your plan with the city before you build.',
      },
    ],
  },
  {
    title: 'Privacy',
    statements: [
      { icon: UserX, title: 'No account and no ads', detail: 'There is nothing to sign in to.' },
      {
        icon: MapPin,
        title: 'The address you look up',
        detail:
          'It goes to our server, which asks the U.S. Census Bureau where it is. The offices that map lots and buildings then get that spot and the house number. Our server keeps and logs none of it.',
      },
      {
        icon: MapIcon,
        title: 'Satellite imagery',
        detail:
          'Google supplies it, and sees the area on your screen, your network address, and basic device and usage data. The grid sends nothing.',
      },
      {
        icon: LocateFixed,
        title: 'Your location',
        detail:
          'Read once, when you tap Use my location. Your phone sends it to Apple or Google to turn it into an address.',
      },
      {
        icon: Camera,
        title: 'Photos',
        detail: 'Only the ones you pick, saved without their location.',
      },
      {
        icon: Smartphone,
        title: 'Everything else stays on this device',
        detail:
          'Plans, names, photos and packets leave it only when you share them, or in your phone’s own backup.',
      },
    ],
  },
];
