import Barcode from 'lucide-react-native/icons/barcode';
import KeyRound from 'lucide-react-native/icons/key-round';
import LinkIcon from 'lucide-react-native/icons/link';
import Type from 'lucide-react-native/icons/type';
import User from 'lucide-react-native/icons/user';
import Wifi from 'lucide-react-native/icons/wifi';

export const CONTENT_ICONS = {
  text: Type,
  link: LinkIcon,
  product: Barcode,
  otpauth: KeyRound,
  wifi: Wifi,
  contact: User,
};
