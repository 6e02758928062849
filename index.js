import notifee from '@notifee/react-native';
import {AppRegistry} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {App} from './App';
import {name} from './app.json';
import {phoneServices} from './src/device/phoneServices';

// A tap on the reminder only opens the app, but notifee wants a handler for it.
notifee.onBackgroundEvent(async () => {});

function Root() {
  return (
    <GestureHandlerRootView>
      <App services={phoneServices} />
    </GestureHandlerRootView>
  );
}

AppRegistry.registerComponent(name, () => Root);
