import './src/native/textDecoderPolyfill';
import { Suspense, use } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { recordUncaughtErrors } from './src/features/crash/crashReports';
import { createNativeServices } from './src/native/createNativeServices';
import { createAppContext } from './src/store/createAppContext';

// Created once for the process, so that a trip continues when Android destroys the activity.
const contextPromise = createNativeServices().then(services => {
  recordUncaughtErrors(ErrorUtils, services);
  return createAppContext(services);
});

function LoadedApp() {
  return <App context={use(contextPromise)} />;
}

function Root() {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}

AppRegistry.registerComponent(appName, () => Root);
