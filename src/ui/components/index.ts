export {ActionTag} from './ActionTag';
export {Button} from './Button';
export {Card, PressableCard} from './Card';
export {EdgeFade} from './EdgeFade';
export {EmptyState} from './EmptyState';
export {ErrorNotice} from './ErrorNotice';
export {ErrorState} from './ErrorState';
export {ErrorText} from './ErrorText';
export {FloatingBar} from './FloatingBar';
export {FormInput} from './FormInput';
export {StackHeader, TabHeader} from './Header';
export {Icon, type IconComponent} from './Icon';
export {IconBadge} from './IconBadge';
export {Input} from './Input';
export {ListGroup, ListGroupItem} from './ListGroup';
export {ListRow} from './ListRow';
export {LoadingState} from './LoadingState';
export {Notice} from './Notice';
export {Pill} from './Pill';
export {PillRow} from './PillRow';
export {PlaybackView} from './PlaybackView';
export {ProgressBar} from './ProgressBar';
export {QueryFallback} from './QueryFallback';
export {RoundButton} from './RoundButton';
export {RoundTextButton} from './RoundTextButton';
export {
  Screen,
  ScreenFooter,
  ScreenScrollView,
  useBottomPadding,
} from './Screen';
export {SearchInput} from './SearchInput';
export {SectionTitle} from './SectionTitle';
export {SelectionMark} from './SelectionMark';
export {Slider} from './Slider';
export {SOURCE_TYPE_ICONS, SourceTypeIcon} from './SourceTypeIcon';
export {SwitchRow} from './SwitchRow';
export {StatTiles} from './StatTiles';
export {Tag} from './Tag';
export {TaskProgress} from './TaskProgress';
export {Text, type TextVariant} from './Text';
export {Touchable} from './Touchable';
export {TrailIllustration} from './TrailIllustration';
export {useAnnouncement} from './useAnnouncement';
export {useIsKeyboardOpen} from './useIsKeyboardOpen';
export {useScaledWindowSize} from './useScaledWindowSize';
