import File from 'lucide-react-native/icons/file';
import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

const MAX_VISIBLE_COUNT = 3;
const ICONS = {file: File, link: Link};

interface Props {
  kind: keyof typeof ICONS;
  items: {name: string; detail: string | null}[];
}

export function SharedItems({kind, items}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('incoming');
  const hiddenCount = items.length - MAX_VISIBLE_COUNT;
  return (
    <View
      testID="shared-items"
      style={tw`gap-2.5 rounded-md bg-accent-soft px-4 py-3`}
    >
      {items.slice(0, MAX_VISIBLE_COUNT).map(({name, detail}, index) => (
        <View key={index} style={tw`flex-row items-center gap-3`}>
          <Icon icon={ICONS[kind]} color="primary" />
          <View style={tw`flex-1`}>
            <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
              {name}
            </Text>
            {detail !== null && (
              <Text variant="caption" color="text-secondary" numberOfLines={1}>
                {detail}
              </Text>
            )}
          </View>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="text-secondary">
          {t('moreFiles', {count: hiddenCount})}
        </Text>
      )}
    </View>
  );
}
