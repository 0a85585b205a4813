export {Dialog} from './Dialog';
export {DiscardDialog} from './DiscardDialog';
export {ChoiceSheet, type MenuItem, MenuList, MenuSheet} from './MenuSheet';
export {Overlay, OverlayHost} from './Overlay';
export {Sheet, useCloseSheet} from './Sheet';
export {showSnackbar} from './Snackbar';
export {SnackbarAnchor} from './SnackbarAnchor';
export {SortMenuButton} from './SortMenuButton';
export {UnsavedChangesGuard} from './UnsavedChangesGuard';
