import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useResumeAfterSignIn} from '@features/billing';
import {ScreenFooter, ScreenScrollView, Tag} from '@ui/components';
import type {PhraseSortMode} from '@core/corpus';
import {
  CSV_FORMATS,
  type ExportFormat,
  isPdfFormat,
  PDF_FORMATS,
} from '@core/export';
import {useIsMember, useRequireMembership} from '@core/services';

import {useExport} from '../logic/useExport';
import type {Scope} from '../logic/useScopes';
import {ContentGroup} from './ContentGroup';
import {ExportControls} from './ExportControls';
import {ExportResult} from './ExportResult';
import {FormatGroup} from './FormatGroup';
import {MembersOnlyNotice} from './MembersOnlyNotice';

interface Choices {
  scopeName?: Scope['name'];
  format: ExportFormat;
  sortMode: PhraseSortMode;
}

interface Props {
  scopes: Scope[];
  defaultScope: Scope;
  initialSortMode?: PhraseSortMode;
}

export function ExportForm({
  scopes,
  defaultScope,
  initialSortMode = 'alphabetical',
}: Props) {
  const {t} = useTranslation('export');
  const isMember = useIsMember();
  const requireMembership = useRequireMembership();
  const recordInput = useResumeAfterSignIn(startExport);
  const task = useExport();
  const [choices, setChoices] = useState<Choices>({
    format: isMember ? 'book' : 'anki',
    sortMode: initialSortMode,
  });
  const {format, sortMode} = choices;
  const scope = getScope(choices);
  const isLocked = isPdfFormat(format) && !isMember;

  function getScope({scopeName}: Choices): Scope {
    return scopes.find(({name}) => name === scopeName) ?? defaultScope;
  }

  async function startExport(request: Choices): Promise<void> {
    setChoices(request);
    recordInput(request);
    if (
      !isPdfFormat(request.format) ||
      (await requireMembership({kind: 'pdfExport'}))
    ) {
      task.mutate({...request, scope: getScope(request)});
    }
  }

  function updateChoices(changes: Partial<Choices>): void {
    task.cancel();
    setChoices({...choices, ...changes});
  }

  const formatSelection = {
    selectedFormat: format,
    onSelect: (selectedFormat: ExportFormat) =>
      updateChoices({format: selectedFormat}),
  };

  const file = task.data;
  if (file) {
    return (
      <ExportResult
        file={file}
        format={format}
        onShare={() => task.shareFile(file)}
        onRestart={task.cancel}
      />
    );
  }
  return (
    <>
      <ScreenScrollView>
        <ContentGroup
          scopes={scopes}
          scope={scope}
          sortMode={sortMode}
          onChange={updateChoices}
        />
        <FormatGroup
          title={t('pdfTitle')}
          formats={PDF_FORMATS}
          {...formatSelection}
        >
          {!isMember && (
            <Tag tone="yellow" icon={Lock} label={t('locked.tag')} />
          )}
        </FormatGroup>
        <FormatGroup
          title={t('csvTitle')}
          formats={CSV_FORMATS}
          {...formatSelection}
        >
          {!isMember && <Tag tone="accent" label={t('free')} />}
        </FormatGroup>
      </ScreenScrollView>
      <ScreenFooter>
        {isLocked && <MembersOnlyNotice />}
        <ExportControls
          task={task}
          count={scope.count}
          isLocked={isLocked}
          onStart={() => startExport(choices)}
        />
      </ScreenFooter>
    </>
  );
}
