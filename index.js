// `uuid` needs this polyfill, so it loads first.
import 'react-native-get-random-values';
import {createNativeServices} from './src/native/createNativeServices';
import {registerApp} from './src/native/registerApp';

registerApp(createNativeServices());
