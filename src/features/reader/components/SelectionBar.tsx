import {useIsFocused} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Languages from 'lucide-react-native/icons/languages';
import Quote from 'lucide-react-native/icons/quote';
import Search from 'lucide-react-native/icons/search';
import SquareDashedText from 'lucide-react-native/icons/square-dashed-text';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, View} from 'react-native';

import {type LookupTarget, useSaveSnippet} from '@features/lookup';
import {Icon, type IconComponent, Text, Touchable} from '@ui/components';
import {showSnackbar} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {useServices} from '@core/services';
import type {TextSelection} from '@core/translation';

import type {PageSelection} from '../bridge';
import {
  getLookupTarget,
  getSelectedText,
  getSnippetSelection,
} from '../logic/selection';

const MIN_BAR_HEIGHT = 60;
/** Leaves room for a handle between the bar and the text. */
const SELECTION_MARGIN = 18;

interface ActionProps {
  icon: IconComponent;
  label: string;
  /** The action is disabled without it. */
  onPress?: (() => void) | null;
}

function Action({icon, label, onPress}: ActionProps) {
  const {tw} = useTheme();
  return (
    <Touchable
      accessibilityRole="button"
      aria-label={label}
      disabled={!onPress}
      style={tw.style(
        'min-w-12 items-center gap-1 px-1.25 py-2.5',
        // A label of one word would break inside the word.
        label.includes(' ') && 'shrink',
      )}
      onPress={onPress}
    >
      <Icon icon={icon} color="background" />
      <Text
        variant="tag"
        color="background"
        maxFontSizeMultiplier={1.1}
        style={tw`text-center`}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Prefers the space above the selection, then below it, then its middle. */
function computeBarTop(
  {top, bottom}: PageSelection,
  barHeight: number,
  pageHeight: number,
): number {
  const requiredHeight = barHeight + SELECTION_MARGIN;
  if (top >= requiredHeight) {
    return top - requiredHeight;
  }
  return bottom + requiredHeight <= pageHeight
    ? bottom + SELECTION_MARGIN
    : (pageHeight - barHeight) / 2;
}

interface Props {
  selection: PageSelection;
  pageHeight: number;
  onLookUp(target: LookupTarget): void;
  onTranslate(selection: TextSelection): void;
  onExpand(): void;
  onDismiss(): void;
}

export function SelectionBar({
  selection,
  pageHeight,
  onLookUp,
  onTranslate,
  onExpand,
  onDismiss,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('reader');
  const {clipboard, haptics} = useServices().platform;
  const isFocused = useIsFocused();
  const saveMutation = useSaveSnippet(onDismiss);
  const [height, setHeight] = useState(MIN_BAR_HEIGHT);
  const text = getSelectedText(selection.parts);
  const lookupTarget = getLookupTarget(selection.parts);

  useEffect(() => {
    haptics.trigger('selection');
  }, [haptics, text]);

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return isFocused;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  function lookUpTarget(target: LookupTarget): void {
    onDismiss();
    onLookUp(target);
  }

  function translateText(): void {
    onDismiss();
    onTranslate({text, parts: selection.parts});
  }

  function copyText(): void {
    clipboard.setText(text);
    onDismiss();
    showSnackbar({message: t('selection.copied')});
  }

  if (selection.isDragging) {
    return null;
  }
  return (
    <View
      testID="selection-bar"
      role="toolbar"
      style={[
        tw`absolute max-w-[97%] flex-row self-center rounded-md bg-text px-1`,
        {top: computeBarTop(selection, height, pageHeight)},
      ]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <Action
        icon={Search}
        label={t('selection.lookUp')}
        onPress={lookupTarget && (() => lookUpTarget(lookupTarget))}
      />
      <Action
        icon={Languages}
        label={t('selection.translate')}
        onPress={translateText}
      />
      <Action
        icon={SquareDashedText}
        label={t(`selection.${selection.expansionUnit ?? 'paragraph'}`)}
        onPress={selection.expansionUnit && onExpand}
      />
      <Action
        icon={Quote}
        label={t('selection.saveSnippet')}
        onPress={
          saveMutation.isPending
            ? null
            : () =>
                saveMutation.mutate({
                  ...getSnippetSelection(selection.parts),
                  text: getSelectedText(selection.parts),
                })
        }
      />
      <Action icon={Copy} label={t('selection.copy')} onPress={copyText} />
    </View>
  );
}
