import './global.css';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

// One instance per JavaScript runtime: Android can mount the root again in a
// new activity, and the database allows a single connection.
const services = createNativeServices();

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
