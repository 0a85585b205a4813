import {DEFAULT_LEVEL, LEVELS} from '@phrasetrail/corpus';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Button,
  Icon,
  IconBadge,
  ListGroup,
  ListRow,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';

import {useUpdateStudySettings} from '../logic/mutations';

/** Shown while the account has no level. Skipping stores the default, so no device asks again. */
export function LevelQuestionScreen() {
  const {tw} = useTheme();
  const {t} = useTranslation('settings', {keyPrefix: 'level'});
  const {mutate: updateSettings} = useUpdateStudySettings();
  const [selectedLevel, setSelectedLevel] = useState(DEFAULT_LEVEL);
  return (
    <Screen testID="level-question-screen">
      <View style={tw`min-h-15 items-end justify-center px-2`}>
        <Button
          testID="skip-level-button"
          variant="text"
          label={t('skip')}
          onPress={() => updateSettings({level: DEFAULT_LEVEL})}
        />
      </View>
      <ScreenScrollView contentContainerStyle={tw`pb-2 pt-0`}>
        <View style={tw`items-start gap-2 px-1`}>
          <IconBadge icon={GraduationCap} tone="accent" size="large" />
          <Text role="heading" variant="title">
            {t('question')}
          </Text>
          <Text color="text-secondary">{t('explanation')}</Text>
        </View>
        <View role="radiogroup" aria-label={t('label')}>
          <ListGroup>
            {LEVELS.map(level => {
              const isSelected = level === selectedLevel;
              return (
                <View key={level} style={isSelected && tw`bg-accent-soft`}>
                  <ListRow
                    role="radio"
                    aria-checked={isSelected}
                    label={t(`names.${level}`)}
                    description={t(`descriptions.${level}`)}
                    accessory={
                      <Icon
                        icon={isSelected ? CircleCheck : Circle}
                        color={isSelected ? 'primary' : 'text-muted'}
                      />
                    }
                    onPress={() => setSelectedLevel(level)}
                  />
                </View>
              );
            })}
          </ListGroup>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('confirm')}
          onPress={() => updateSettings({level: selectedLevel})}
        />
      </ScreenFooter>
    </Screen>
  );
}
