import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, IconBadge, Tag, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

const ORIGINS = ['eudic', 'youdao', 'anki', 'quizlet', 'text'] as const;

export function IntroCard() {
  const {tw} = useTheme();
  const {t} = useTranslation('wordLists', {keyPrefix: 'intro'});
  return (
    <Card contentStyle={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconBadge icon={ListChecks} tone="coral" size="medium" />
        <Text role="heading" variant="subheading" style={tw`flex-1`}>
          {t('title')}
        </Text>
      </View>
      <Text color="text-secondary">{t('message')}</Text>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {ORIGINS.map(origin => (
          <Tag key={origin} label={t(`origins.${origin}`)} />
        ))}
      </View>
    </Card>
  );
}
