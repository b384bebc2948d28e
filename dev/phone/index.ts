// `uuid` needs this polyfill, so it loads first.
import 'react-native-get-random-values';
import {createNativeServices} from '../../src/native/createNativeServices';
import {registerApp} from '../../src/native/registerApp';
import {systemClock} from '../../src/native/systemClock';
import {createSimulatedSensors} from './simulatedSensors';

registerApp({...createNativeServices(), sensorSource: createSimulatedSensors(systemClock)});
