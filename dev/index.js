import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { createRuntime } from '../src/actions/createRuntime';
import { DevMenu } from './DevMenu';

// Each platform's services import libraries that fail or warn on the other.
const { createDevEnvironment } =
  Platform.OS === 'web' ? require('./browser/environment') : require('./phoneEnvironment');

const setup = createDevEnvironment().then((environment) => {
  const runtime = createRuntime(environment.services);
  environment.services.notifier.onAction(runtime.actions.handleNotificationAction);
  globalThis.devServices = environment.services;
  return { ...environment, runtime };
});

function DevApp() {
  const { services, runtime, openScenario } = use(setup);
  return (
    <>
      <App services={services} runtime={runtime} />
      <DevMenu services={services} runtime={runtime} onOpenScenario={openScenario} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
