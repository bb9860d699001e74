// The map of cells and pins, in a browser, where react-native-maps has no build.

import DrawnMap from './DrawnMap';
import MapFrame from './MapFrame';

export default function AreaMap(props) {
  return <MapFrame {...props} Surface={DrawnMap} />;
}
