import BookOpen from 'lucide-react-native/icons/book-open';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Clipboard from 'lucide-react-native/icons/clipboard';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link-2';
import Podcast from 'lucide-react-native/icons/podcast';

import type {IconComponent} from '@ui/components';
import type {Tone} from '@ui/theme';
import type {FileKind} from '@core/platform';

export interface ImportFormat {
  /** The key of its text under `import:formats`. */
  name: 'videoLink' | 'media' | 'podcast' | 'epub' | 'pdf' | 'paste';
  icon: IconComponent;
  tone: Tone;
  /** Its tile opens either a screen or the file picker. */
  target:
    {screen: 'VideoLink' | 'Podcasts' | 'PasteText'} | {fileKind: FileKind};
}

export const IMPORT_FORMATS: ImportFormat[] = [
  {name: 'videoLink', icon: Link, tone: 'coral', target: {screen: 'VideoLink'}},
  {
    name: 'media',
    icon: Clapperboard,
    tone: 'coral',
    target: {fileKind: 'media'},
  },
  {
    name: 'podcast',
    icon: Podcast,
    tone: 'accent',
    target: {screen: 'Podcasts'},
  },
  {name: 'epub', icon: BookOpen, tone: 'accent', target: {fileKind: 'epub'}},
  {name: 'pdf', icon: FileText, tone: 'yellow', target: {fileKind: 'pdf'}},
  {
    name: 'paste',
    icon: Clipboard,
    tone: 'yellow',
    target: {screen: 'PasteText'},
  },
];
