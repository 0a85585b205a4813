import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState, IconBadge, ScreenScrollView} from '@ui/components';
import {useTheme} from '@ui/theme';

import {PasswordForm} from './PasswordForm';
import type {PdfDocumentState} from './usePdfDocument';

/** Covers a PdfView that has not opened its file. */
export function LoadFailure({pdf}: {pdf: PdfDocumentState}) {
  const {tw} = useTheme();
  const {t} = useTranslation(['pdf', 'common']);
  return (
    <ScreenScrollView style={tw`absolute inset-0 bg-background`}>
      {pdf.error === 'passwordRejected' ? (
        <PasswordForm
          isIncorrect={pdf.hasTypedPassword && !pdf.isLoading}
          isChecking={pdf.isLoading}
          onSubmit={pdf.submitPassword}
        />
      ) : (
        <EmptyState
          illustration={<IconBadge icon={FileX} tone="coral" size="large" />}
          title={t('unreadable.title')}
          message={t('unreadable.message')}
        >
          <Button
            label={t('common:retry')}
            icon={RotateCw}
            isLoading={pdf.isLoading}
            onPress={pdf.reloadView}
          />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}
