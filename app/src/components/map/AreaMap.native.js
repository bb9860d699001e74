// The map of cells and pins, on a phone. Google's map crashes without a key, so there it is drawn.

import Constants from 'expo-constants';
import { Platform } from 'react-native';
import DrawnMap from './DrawnMap';
import MapFrame from './MapFrame';
import StreetMap from './StreetMap';

export default function AreaMap(props) {
  const hasStreetMap = Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsKey;
  return <MapFrame {...props} Surface={hasStreetMap ? StreetMap : DrawnMap} />;
}
