import {DEFAULT_LEVEL, LEVELS} from '@phrasetrail/corpus';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {
  Button,
  IconBadge,
  ListGroup,
  ListRow,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SelectionMark,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';

import {useUpdateStudySettings} from '../logic/mutations';

/** The window height, divided by the font scale, below which the choices need more room. */
const MAX_COMPACT_HEIGHT = 740;

/** Shown while the account has no level. Skipping stores the default, so no device asks again. */
export function LevelQuestionScreen() {
  const {tw} = useTheme();
  const {t} = useTranslation('settings', {keyPrefix: 'level'});
  const {mutate: updateSettings} = useUpdateStudySettings();
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height / fontScale < MAX_COMPACT_HEIGHT;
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
      <ScreenScrollView contentContainerStyle={tw`pb-3 pt-0`}>
        <View style={tw`items-start gap-2 px-1`}>
          {!isCompact && (
            <IconBadge icon={GraduationCap} tone="accent" size="large" />
          )}
          <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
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
                    accessory={<SelectionMark isSelected={isSelected} />}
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
