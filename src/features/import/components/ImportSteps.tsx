import Layers from 'lucide-react-native/icons/layers';
import Pointer from 'lucide-react-native/icons/pointer';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListGroup, ListRow, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

const STEPS = [
  {name: 'extract', icon: Sparkles},
  {name: 'read', icon: Pointer},
  {name: 'review', icon: Layers},
] as const;

export function ImportSteps() {
  const {tw} = useTheme();
  const {t} = useTranslation('import');
  return (
    <View style={tw`gap-2`}>
      <Text
        role="heading"
        variant="captionStrong"
        color="text-muted"
        style={tw`px-1`}
      >
        {t('steps.title')}
      </Text>
      <ListGroup>
        {STEPS.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`steps.${name}.title`)}
            description={t(`steps.${name}.description`)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
