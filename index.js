import { registerRootComponent } from 'expo';
import { App } from './App';
import { createRuntime } from './src/actions/createRuntime';
import { createDeviceServices } from './src/services/createDeviceServices';

// Runs at module scope because a notification button can start JavaScript without any screen.
const services = createDeviceServices();
const runtime = createRuntime(services);
services.notifier.onAction(runtime.actions.handleNotificationAction);

registerRootComponent(() => <App services={services} runtime={runtime} />);
