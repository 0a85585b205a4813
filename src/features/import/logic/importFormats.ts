import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';

import type {IconComponent} from '@ui/components';
import type {Tone} from '@ui/theme';
import type {FileKind} from '@core/platform';

export interface ImportFormat {
  /** The key of its text under `import:formats`. */
  name: 'epub' | 'pdf' | 'paste' | 'textFile';
  icon: IconComponent;
  tone: Tone;
  /** Its tile opens either a screen or the file picker. */
  target: {screen: 'PasteText'} | {fileKind: FileKind};
}

export const IMPORT_FORMATS: ImportFormat[] = [
  {name: 'epub', icon: BookOpen, tone: 'accent', target: {fileKind: 'epub'}},
  {name: 'pdf', icon: FileText, tone: 'yellow', target: {fileKind: 'pdf'}},
  {
    name: 'paste',
    icon: ClipboardPaste,
    tone: 'coral',
    target: {screen: 'PasteText'},
  },
  {
    name: 'textFile',
    icon: TextAlignStart,
    tone: 'accent',
    target: {fileKind: 'text'},
  },
];
