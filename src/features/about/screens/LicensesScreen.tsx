import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ListGroupItem,
  ListRow,
  Screen,
  SectionTitle,
  StackHeader,
  Text,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';

import {LICENSES} from '../licenses.generated';

export function LicensesScreen({navigation}: ScreenProps<'Licenses'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('about');
  const paddingBottom = useBottomPadding();
  return (
    <Screen testID="licenses-screen">
      <StackHeader title={t('licenses.title')} />
      <FlashList
        data={LICENSES}
        contentContainerStyle={tw.style('px-4 pt-2', {paddingBottom})}
        ListHeaderComponent={
          <Text variant="caption" color="text-muted" style={tw`px-1`}>
            {t('licenses.description')}
          </Text>
        }
        renderItem={({item: {group, name, license}, index}) => {
          const isFirst = LICENSES[index - 1]?.group !== group;
          const isLast = LICENSES[index + 1]?.group !== group;
          return (
            <>
              {isFirst && (
                <View style={tw`pb-2 pt-4`}>
                  <SectionTitle title={t(`licenses.groups.${group}`)} />
                </View>
              )}
              <ListGroupItem isFirst={isFirst} isLast={isLast}>
                <ListRow
                  role="button"
                  label={name}
                  value={license}
                  onPress={() => navigation.navigate('License', {index})}
                />
              </ListGroupItem>
            </>
          );
        }}
      />
    </Screen>
  );
}
