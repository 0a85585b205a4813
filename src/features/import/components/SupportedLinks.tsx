import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import {ListGroup, ListRow} from '@ui/components';

const LINK_KINDS = [
  {name: 'file', icon: Check, tone: 'accent'},
  {name: 'page', icon: Check, tone: 'accent'},
  {name: 'stream', icon: Check, tone: 'accent'},
  {name: 'restricted', icon: X, tone: 'coral'},
] as const;

export function SupportedLinks() {
  const {t} = useTranslation('import');
  return (
    <ListGroup>
      {LINK_KINDS.map(({name, ...badge}) => (
        <ListRow
          key={name}
          {...badge}
          label={t(`videoLink.kinds.${name}.title`)}
          description={t(`videoLink.kinds.${name}.description`)}
        />
      ))}
    </ListGroup>
  );
}
