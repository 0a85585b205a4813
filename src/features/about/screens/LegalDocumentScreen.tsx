import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Card,
  Icon,
  ListGroup,
  Screen,
  ScreenScrollView,
  StackHeader,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';
import {useServices} from '@core/services';

import {ContactRow} from '../components/ContactRow';
import {Paragraphs} from '../components/Paragraphs';

export function LegalDocumentScreen({
  route,
}: ScreenProps<'Terms' | 'PrivacyPolicy'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('legal');
  const {operator} = useServices().platform;
  const {title, updated, summary, sections} = t(route.name, {
    returnObjects: true,
    replace: operator,
  });
  return (
    <Screen testID="legal-document-screen">
      <StackHeader title={title} />
      <ScreenScrollView contentContainerStyle={tw`gap-6`}>
        <Card contentStyle={tw`gap-3`}>
          <Text role="heading" variant="subheading">
            {t('summaryTitle')}
          </Text>
          {summary.map(point => (
            <View key={point} style={tw`flex-row gap-2`}>
              <Icon icon={Check} color="primary" />
              <Text style={tw`flex-1`}>{point}</Text>
            </View>
          ))}
          <Text variant="caption" color="text-muted">
            {updated}
          </Text>
        </Card>
        {sections.map(({heading, text}, index) => (
          <View key={heading} style={tw`gap-2 px-1`}>
            <Text role="heading" variant="subheading">
              {index + 1}. {heading}
            </Text>
            <Paragraphs text={text} />
          </View>
        ))}
        <ListGroup>
          <ContactRow />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
