import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  StackHeader,
  Text,
  TrailIllustration,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';
import {useServices} from '@core/services';

import {version} from '../../../../package.json';
import {ContactRow} from '../components/ContactRow';

export function AboutScreen({navigation}: ScreenProps<'About'>) {
  const {tw} = useTheme();
  const {t} = useTranslation(['about', 'auth', 'legal']);
  const {operator} = useServices().platform;
  return (
    <Screen testID="about-screen">
      <StackHeader title={t('title')} />
      <ScreenScrollView>
        <View style={tw`items-center gap-1 pb-2`}>
          <TrailIllustration />
          <Text variant="heading" style={tw`pt-3 text-center`}>
            {t('auth:title')}
          </Text>
          <Text selectable variant="caption" color="text-muted">
            {t('version', {version})}
          </Text>
        </View>
        <ListGroup>
          <ListRow
            role="button"
            icon={FileText}
            tone="accent"
            label={t('legal:Terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
          <ListRow
            role="button"
            icon={ShieldCheck}
            tone="accent"
            label={t('legal:PrivacyPolicy.title')}
            onPress={() => navigation.navigate('PrivacyPolicy')}
          />
          <ListRow
            role="button"
            icon={HeartHandshake}
            tone="yellow"
            label={t('licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
        <ListGroup>
          <ContactRow />
        </ListGroup>
        <Text variant="caption" color="text-muted" style={tw`text-center`}>
          {t('operator', {name: operator.name})}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
