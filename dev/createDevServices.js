import hashString from '@emotion/hash';
import { Platform } from 'react-native';
import { createServices } from '../services/createServices';
import { createRecallClient } from '../services/recallClient';
import { createBrowserServices } from './browser/createBrowserServices';

function createSourceServices(source, openFda) {
  if (source === 'live') return {};
  if (source === 'sample') {
    return {
      sourceName: 'Sample data (invented)',
      sourceCredit: 'These recalls are made up. They do not come from the FDA.',
      recallClient: createRecallClient({
        baseUrl: 'https://sample.invalid',
        adapter: openFda.adapter,
      }),
    };
  }
  return {
    sourceName: `Reports from ${new URL(source).host}`,
    recallClient: createRecallClient({ baseUrl: source }),
  };
}

/** `source` is sample, live or an origin. Each has its own data, so that none passes for another. */
export function createDevServices(source, { openFda, network, billing }) {
  const namespace = `dev-${hashString(source)}`;
  const services = createServices(namespace);
  return {
    ...services,
    ...(Platform.OS === 'web' && createBrowserServices(namespace, services)),
    ...createSourceServices(source, openFda),
    network,
    billing,
  };
}
