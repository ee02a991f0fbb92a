import './i18n';
import type { ReactElement } from 'react';
import { FronterLoader } from './components/fronting';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { OverlayHost } from './components/layout/OverlayHost';
import { RootView } from './components/layout/RootView';
import { RootNavigator } from './components/navigation/RootNavigator';
import { ServicesContext } from './contexts/appContexts';
import { CoreProvider } from './contexts/CoreProvider';
import { DateFormatProvider } from './contexts/DateFormatProvider';
import { ProfileProvider } from './contexts/ProfileProvider';
import type { AppServices } from './services';

type AppProps = { services: AppServices };

export const App = ({ services }: AppProps): ReactElement => (
  <ServicesContext value={services}>
    <RootView>
      <ErrorBoundary>
        <CoreProvider>
          <DateFormatProvider>
            <ProfileProvider>
              <FronterLoader />
              <OverlayHost>
                <RootNavigator />
              </OverlayHost>
            </ProfileProvider>
          </DateFormatProvider>
        </CoreProvider>
      </ErrorBoundary>
    </RootView>
  </ServicesContext>
);
