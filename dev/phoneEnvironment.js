import { reloadAppAsync } from 'expo';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createFakeBilling } from './billing.fake';
import { loadScenario } from './scenarios/loadScenario';

/** On a phone, every service is real except Billing. */
export async function createDevEnvironment() {
  const services = { ...createDeviceServices(), billing: createFakeBilling() };

  async function openScenario(name) {
    await loadScenario(name, services);
    await reloadAppAsync();
  }

  return { services, openScenario };
}
