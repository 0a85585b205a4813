import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Icon,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  StackHeader,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';

import {Paragraphs} from '../components/Paragraphs';
import {LICENSES} from '../licenses.generated';
import type {License} from '../logic/types';
import {useOpenLink} from '../logic/useOpenLink';

export function LicenseScreen({route}: ScreenProps<'License'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('about');
  const openLink = useOpenLink();
  const {name, license, url, notice} = LICENSES[route.params.index] as License;
  return (
    <Screen testID="license-screen">
      <StackHeader title={t('licenses.title')} />
      <ScreenScrollView>
        <View style={tw`gap-1 px-1`}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="caption" color="text-muted">
            {t('licenses.name', {license})}
          </Text>
        </View>
        <ListGroup>
          <ListRow
            role="link"
            label={t('licenses.website')}
            accessory={<Icon icon={ExternalLink} color="text-muted" />}
            onPress={() => openLink(url)}
          />
        </ListGroup>
        <View style={tw`gap-3 px-1`}>
          <Paragraphs text={notice} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
