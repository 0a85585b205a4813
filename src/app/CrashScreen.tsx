import House from 'lucide-react-native/icons/house';
import RouteOff from 'lucide-react-native/icons/route-off';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  IconBadge,
  Screen,
  ScreenScrollView,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import {useServices} from '@core/services';

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {tw} = useTheme();
  const {t} = useTranslation('about');
  const {email} = useServices().platform.operator;
  return (
    <Screen testID="crash-screen">
      <ScreenScrollView>
        <EmptyState
          illustration={<IconBadge icon={RouteOff} tone="coral" size="large" />}
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <Button
            label={t('crash.restart')}
            icon={House}
            onPress={() => resetErrorBoundary()}
          />
        </EmptyState>
        <Text
          selectable
          variant="caption"
          color="text-muted"
          style={tw`text-center`}
        >
          {t('crash.contact', {email})}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
