// The development entry point. A phone gets its real adapters, and a browser gets stand-ins.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import App from '../App';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 8000;

// Each branch loads its adapters lazily, because those of the other one fail at import.
function createDevServices() {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = require('./browser/browserServices');
    // End-to-end tests set nextbayApiUrl to the address of their own server.
    return createBrowserServices(
      window.nextbayApiUrl ?? `http://${window.location.hostname}:${API_PORT}`,
    );
  }
  const { createDeviceServices } = require('../services/deviceServices');
  const [bundlerHost] = Constants.expoConfig.hostUri.split(':');
  return createDeviceServices(`http://${bundlerHost}:${API_PORT}`);
}

const services = createDevServices();

registerRootComponent(() => <App services={services} />);
