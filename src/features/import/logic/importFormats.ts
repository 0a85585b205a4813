import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';

import type {IconComponent} from '@ui/components';
import type {Tone} from '@ui/theme';
import type {FileKind} from '@core/platform';

export interface ImportFormat {
  /** The key of its text under `import:formats`. */
  name: 'paste' | 'textFile';
  icon: IconComponent;
  tone: Tone;
  /** Its tile opens either a screen or the file picker. */
  target: {screen: 'PasteText'} | {fileKind: FileKind};
}

export const IMPORT_FORMATS: ImportFormat[] = [
  {
    name: 'paste',
    icon: ClipboardPaste,
    tone: 'yellow',
    target: {screen: 'PasteText'},
  },
  {
    name: 'textFile',
    icon: FileText,
    tone: 'accent',
    target: {fileKind: 'text'},
  },
];
