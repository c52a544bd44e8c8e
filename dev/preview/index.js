import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createServices } from '../../src/createServices';
import { createBrowserPlatform } from './browserPlatform';
import { connectConsole } from './connectConsole';
import { createFontScaleSetter } from './fontScale';

function reloadOnSourceChange() {
  const entryPoints = [document.querySelector('script').src];
  const socket = new WebSocket(`ws://${location.host}/hot`);
  socket.onopen = () => socket.send(JSON.stringify({ type: 'register-entrypoints', entryPoints }));
  socket.onmessage = ({ data }) => {
    const { type, body } = JSON.parse(data);
    if (type === 'update' && body.modified.length > 0) location.reload();
  };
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
