import {useMutation} from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Button,
  ErrorNotice,
  ListGroup,
  ListRow,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
  Text,
} from '@ui/components';
import {Dialog} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {NetworkError} from '@core/api';
import type {ScreenProps} from '@core/navigation';
import {useServices, useSessionState} from '@core/services';

import {DeletionSummary} from '../components/DeletionSummary';
import {SubscriptionNotice} from '../components/SubscriptionNotice';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('settings');
  const {accountDeletion} = useServices();
  const session = useSessionState();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useMutation({
    meta: {isErrorHandled: true},
    mutationFn: accountDeletion.deleteAccount,
  });
  if (session.status !== 'signedIn') {
    return null;
  }

  const {user} = session;
  return (
    <Screen testID="delete-account-screen">
      <StackHeader title={t('deletion.label')} />
      <ScreenScrollView contentContainerStyle={tw`pb-3`}>
        <View style={tw`gap-1`}>
          <Text role="heading" variant="heading">
            {t('deletion.title')}
          </Text>
          <Text color="text-secondary">{t('deletion.message')}</Text>
        </View>
        <DeletionSummary />
        <SubscriptionNotice subscription={user.subscription} />
        <ListGroup>
          <ListRow
            icon={Share}
            tone="accent"
            label={t('deletion.export')}
            description={t('deletion.exportDescription')}
            onPress={() => navigation.navigate('Export', {})}
          />
        </ListGroup>
      </ScreenScrollView>
      <ScreenFooter>
        {deletion.isError && (
          <ErrorNotice
            message={t(
              deletion.error instanceof NetworkError
                ? 'deletion.unreachable'
                : 'deletion.failed',
            )}
          />
        )}
        <Button
          testID="delete-account-button"
          variant="danger"
          label={t(deletion.isPending ? 'deletion.pending' : 'deletion.label')}
          isLoading={deletion.isPending}
          onPress={() => setIsDialogOpen(true)}
        />
      </ScreenFooter>
      {isDialogOpen && (
        <Dialog
          isDestructive
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage', {email: user.email})}
          confirmLabel={t('deletion.confirm')}
          onConfirm={() => {
            setIsDialogOpen(false);
            deletion.mutate(user);
          }}
          onCancel={() => setIsDialogOpen(false)}
        >
          {user.subscription?.willRenew && (
            <Text variant="label">{t('deletion.subscriptionHint')}</Text>
          )}
        </Dialog>
      )}
    </Screen>
  );
}
