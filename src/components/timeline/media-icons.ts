import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import StickyNote from 'lucide-react-native/icons/sticky-note';

export const MEDIA_ICONS = { photo: Camera, note: StickyNote, marker: Flag };
