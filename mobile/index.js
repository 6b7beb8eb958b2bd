import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceServices } from './services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');

const services = createDeviceServices(apiUrl);

registerRootComponent(() => <App services={services} />);
