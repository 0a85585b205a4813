import {Screen} from '@ui/components';

export function SettingsScreen() {
  return <Screen testID="settings-screen" />;
}
