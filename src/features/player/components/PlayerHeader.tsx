import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton, StackHeader} from '@ui/components';

import {PlayerMenu} from './PlayerMenu';
import {TranslationButton} from './TranslationButton';

export function PlayerHeader({
  title,
  onOpenTools,
}: {
  title: string;
  onOpenTools(): void;
}) {
  const {t} = useTranslation('player');
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <StackHeader title={title}>
      <TranslationButton />
      <RoundButton
        testID="player-menu-button"
        icon={EllipsisVertical}
        label={t('more')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <PlayerMenu
          title={title}
          onOpenTools={onOpenTools}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </StackHeader>
  );
}
