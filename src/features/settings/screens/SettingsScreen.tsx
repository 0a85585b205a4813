import {useTranslation} from 'react-i18next';

import {AboutRow} from '@features/about';
import {MembershipCard} from '@features/billing';
import {DictionariesRow} from '@features/dictionaries';
import {ExportRow} from '@features/export';
import {ModelSettingRow} from '@features/transcription';
import {ListGroup, Screen, ScreenScrollView, StackHeader} from '@ui/components';
import {useSessionState} from '@core/services';

import {AccountRow} from '../components/AccountRow';
import {AppearanceGroup} from '../components/AppearanceGroup';
import {ErrorReportRow} from '../components/ErrorReportRow';
import {StorageRow} from '../components/StorageRow';
import {StudySettingsGroup} from '../components/StudySettingsGroup';
import {SyncRow} from '../components/SyncRow';
import {useUpdateStudySettings} from '../logic/mutations';

export function SettingsScreen() {
  const {t} = useTranslation('settings');
  const session = useSessionState();
  const {mutate: updateSettings} = useUpdateStudySettings();
  const isSignedIn = session.status === 'signedIn';
  return (
    <Screen testID="settings-screen">
      <StackHeader title={t('title')} />
      <ScreenScrollView>
        <MembershipCard />
        {!isSignedIn && (
          <ListGroup>
            <AccountRow />
          </ListGroup>
        )}
        <StudySettingsGroup />
        <ListGroup>
          <ModelSettingRow
            onSelect={transcriptionModel =>
              updateSettings({transcriptionModel})
            }
          />
          <DictionariesRow />
          <ExportRow />
        </ListGroup>
        <AppearanceGroup />
        <ListGroup>
          {isSignedIn && <SyncRow />}
          <StorageRow />
          {isSignedIn && <AccountRow />}
          <ErrorReportRow />
          <AboutRow />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
