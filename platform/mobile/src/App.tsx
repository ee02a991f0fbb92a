import './i18n';
import { useMemo, type ReactElement } from 'react';
import { FronterLoader } from './components/fronting';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { OverlayHost } from './components/layout/OverlayHost';
import { RootView } from './components/layout/RootView';
import { connectServicesToLock } from './components/lock/connectServicesToLock';
import { LockGate } from './components/lock/LockGate';
import { RootNavigator } from './components/navigation/RootNavigator';
import { ServicesContext } from './contexts/appContexts';
import { CoreProvider } from './contexts/CoreProvider';
import { DateFormatProvider } from './contexts/DateFormatProvider';
import { ProfileProvider } from './contexts/ProfileProvider';
import type { AppServices } from './services';

type AppProps = { services: AppServices };

export const App = ({ services }: AppProps): ReactElement => {
  const connectedServices = useMemo(
    () => connectServicesToLock(services),
    [services],
  );
  return (
    <ServicesContext value={connectedServices}>
      <RootView>
        <ErrorBoundary>
          <CoreProvider>
            <LockGate>
              <DateFormatProvider>
                <ProfileProvider>
                  <FronterLoader />
                  <OverlayHost>
                    <RootNavigator />
                  </OverlayHost>
                </ProfileProvider>
              </DateFormatProvider>
            </LockGate>
          </CoreProvider>
        </ErrorBoundary>
      </RootView>
    </ServicesContext>
  );
};
