import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createServices } from '../../src/createServices';
import { createBrowserPlatform } from './browserPlatform';
import { connectConsole } from './connectConsole';
import { createFontScaleSetter } from './fontScale';

// Metro needs a moment to notice the change that the preview server has just reported.
const RELOAD_DELAY_MS = 300;

function reloadOnSourceChange() {
  new EventSource('/changes').onmessage = () => setTimeout(() => location.reload(), RELOAD_DELAY_MS);
}

async function startApp() {
  const response = await fetch('/settings.json');
  const { config, isWatching } = await response.json();
  if (isWatching) reloadOnSourceChange();

  const services = createServices({
    platform: createBrowserPlatform(),
    config: { ...config, apiUrl: `${location.origin}/api` },
  });
  // End-to-end tests operate the stand-ins through these references.
  window.koban = services;
  window.setFontScale = createFontScaleSetter();
  connectConsole(services);

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, { rootTag: document.getElementById('root'), initialProps: { services } });
}

startApp();
