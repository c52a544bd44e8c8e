import { Dimensions } from 'react-native';

/** Returns a function that sets the `fontScale` which the app reads. Call it before any component subscribes. */
export function createFontScaleSetter() {
  let fontScale = 1;
  // react-native-web reports 1 on every resize, in an object that the later listeners share.
  Dimensions.addEventListener('change', dimensions => Object.assign(dimensions.window, { fontScale }));

  return function setFontScale(value) {
    fontScale = value;
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
