import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../App';
import type {Services} from '../services';
import {SessionController} from '../tasks/session/sessionController';

/** The session lives outside React, so a run continues when Android destroys the activity. */
export function registerApp(services: Services): void {
  const session = new SessionController(services);
  session.restoreSession();
  const Root = () => <App services={services} session={session} />;
  AppRegistry.registerComponent(appName, () => Root);
}
