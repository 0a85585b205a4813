import {useNavigation} from '@react-navigation/native';
import {act, render} from '@testing-library/react-native';

import {AccountProviders} from '@app/AccountProviders';
import {AppProviders} from '@app/AppProviders';
import {RootNavigator} from '@app/navigation/RootNavigator';
import {createAppServices} from '@app/services/createAppServices';
import {openAccountServices} from '@app/services/openAccountServices';

import {createTestPlatform} from './platform';

const openAccounts = [];

afterEach(() =>
  Promise.all(openAccounts.splice(0).map(account => account.close())),
);

/** Creates the real services of a guest whose server is unreachable. */
export async function createTestApp(platformOverrides?) {
  const platform = createTestPlatform(platformOverrides);
  const services = createAppServices(platform);
  await services.session.restore();
  await services.session.continueAsGuest();
  const account = await openAccountServices(services, null);
  openAccounts.push(account);
  return {platform, services, account, database: account.database};
}

/** Renders `children`, or else all of the app's screens, inside the app's providers. */
export function renderApp(
  {services, account},
  children = <RootNavigator hasAccount />,
) {
  let navigation;
  function NavigationProbe() {
    navigation = useNavigation();
    return null;
  }
  render(
    <AppProviders services={services}>
      <AccountProviders account={account}>
        {children}
        <NavigationProbe />
      </AccountProviders>
    </AppProviders>,
  );
  return {
    navigate: (name, params?) =>
      act(async () => navigation.navigate(name, params)),
  };
}
