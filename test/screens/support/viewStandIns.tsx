import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const MAP_TEST_ID = 'map';
export const DATE_PICKER_TEST_ID = 'date-picker';

/** Each view passes its props to a host element, where a test reads them and fires their events. */
export function createViewStandIns(puckPositions) {
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ movePuck: position => puckPositions.push(position) }), []);
    return <View testID={MAP_TEST_ID} {...props} />;
  }

  function DatePicker({ isVisible, ...props }) {
    return isVisible ? <View testID={DATE_PICKER_TEST_ID} {...props} /> : null;
  }

  return { MapView, DatePicker };
}
