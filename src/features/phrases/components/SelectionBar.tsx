import {useNavigation} from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {
  Card,
  Icon,
  ProgressBar,
  ScreenFooter,
  Text,
  Touchable,
} from '@ui/components';
import {Dialog} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {PhraseSortMode} from '@core/corpus';

import {type SelectionAction, useBulkChange} from '../logic/useBulkChange';

const BUTTONS = [
  {action: 'save', icon: BookmarkPlus, color: 'primary'},
  {action: 'markKnown', icon: CheckCheck, color: 'primary'},
  {action: 'export', icon: Share, color: 'primary'},
  {action: 'delete', icon: Trash, color: 'coral-text'},
] as const;

/** More Phrases need a confirmation, whose dialog then shows the progress. */
const MAX_UNCONFIRMED_COUNT = 50;

interface Props {
  phraseIds: ReadonlySet<string>;
  sortMode: PhraseSortMode;
  onFinish(): void;
}

/** The actions on the selected Phrases, in place of the tab bar. */
export function SelectionBar({phraseIds, sortMode, onFinish}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('phrases');
  const navigation = useNavigation();
  const change = useBulkChange(phraseIds, onFinish);
  const [dialogAction, setDialogAction] = useState<SelectionAction | null>(
    null,
  );
  const count = phraseIds.size;

  function startAction(action: SelectionAction | 'export'): void {
    Keyboard.dismiss();
    if (action === 'export') {
      navigation.navigate('Export', {phraseIds: [...phraseIds], sortMode});
    } else if (action === 'delete' || count > MAX_UNCONFIRMED_COUNT) {
      setDialogAction(action);
    } else {
      change.mutate(action);
    }
  }

  return (
    <ScreenFooter>
      <Card
        style={tw`w-full max-w-110 self-center`}
        contentStyle={tw`px-1 py-0`}
      >
        <View testID="selection-bar" style={tw`flex-row`}>
          {BUTTONS.map(({action, icon, color}) => (
            <Touchable
              key={action}
              role="button"
              aria-label={t(`selection.${action}.label`)}
              disabled={count === 0 || change.isPending}
              style={tw`min-h-14 flex-1 items-center justify-center gap-0.5 py-1`}
              onPress={() => startAction(action)}
            >
              <Icon icon={icon} color={color} />
              <Text
                variant="tag"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(`selection.${action}.label`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </Card>
      {dialogAction && (
        <Dialog
          title={t(`selection.${dialogAction}.title`, {count})}
          message={t(`selection.${dialogAction}.message`)}
          confirmLabel={t(`selection.${dialogAction}.confirm`)}
          cancelLabel={change.isPending ? t('selection.stop') : undefined}
          isDestructive={dialogAction === 'delete'}
          isConfirming={change.isPending}
          onConfirm={() => change.mutate(dialogAction)}
          onCancel={
            change.isPending ? change.cancel : () => setDialogAction(null)
          }
        >
          {change.isPending && (
            <ProgressBar
              progress={change.progress}
              label={t('selection.progress')}
            />
          )}
        </Dialog>
      )}
    </ScreenFooter>
  );
}
