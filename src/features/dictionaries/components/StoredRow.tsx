import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RoundButton, SwitchRow} from '@ui/components';
import {type MenuItem, MenuSheet} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {Dictionary} from '@core/dictionaries';
import {useAccount} from '@core/services';

import {useApplyChange, useDictionaryDetails} from '../logic/useDictionaries';
import {ImportNotice} from './ImportNotice';

interface Props {
  dictionary: Dictionary;
  /** The ids of the phone's dictionaries, in lookup order. */
  orderedIds: string[];
  onDelete(): void;
}

function useMenuItems({dictionary, orderedIds, onDelete}: Props): MenuItem[] {
  const {t} = useTranslation(['dictionaries', 'common']);
  const {dictionaries} = useAccount();
  const applyChange = useApplyChange();
  const {id, isInAccount} = dictionary;
  const index = orderedIds.indexOf(id);
  const moves = [
    ['moveToTop', ArrowUpToLine, index > 1 ? orderedIds[0] : undefined],
    ['moveUp', ArrowUp, orderedIds[index - 1]],
    ['moveDown', ArrowDown, orderedIds[index + 1]],
  ] as const;
  const items: MenuItem[] = [];
  for (const [name, icon, targetId] of moves) {
    if (targetId) {
      items.push({
        label: t(`menu.${name}`),
        icon,
        onPress: () =>
          applyChange(() => dictionaries.moveDictionary(id, targetId)),
      });
    }
  }
  if (isInAccount) {
    items.push({
      label: t('menu.removeDownload'),
      description: t('menu.removeDownloadHint'),
      icon: HardDrive,
      onPress: () => applyChange(() => dictionaries.removeDownload(id)),
    });
  }
  return [
    ...items,
    {
      label: t('common:delete'),
      icon: Trash,
      isDestructive: true,
      onPress: onDelete,
    },
  ];
}

/** A dictionary on the phone, with its switch and its menu. */
export function StoredRow(props: Props) {
  const {dictionary} = props;
  const {id, name, isEnabled} = dictionary;
  const {tw} = useTheme();
  const {t} = useTranslation('dictionaries');
  const {dictionaries} = useAccount();
  const applyChange = useApplyChange();
  const details = useDictionaryDetails(dictionary);
  const menuItems = useMenuItems(props);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View testID="stored-dictionary">
      <View style={tw`flex-row items-center`}>
        <View style={tw`-mr-3 flex-1`}>
          <SwitchRow
            label={name}
            description={details}
            isOn={isEnabled}
            onChange={isOn =>
              applyChange(() => dictionaries.setEnabled(id, isOn))
            }
          />
        </View>
        <RoundButton
          icon={EllipsisVertical}
          iconColor="text-muted"
          label={t('menu.open', {name})}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <ImportNotice dictionary={dictionary} />
      {isMenuOpen && (
        <MenuSheet
          title={name}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}
