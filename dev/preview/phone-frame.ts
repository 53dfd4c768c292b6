import { Dimensions } from 'react-native';

/** Makes the app measure the phone frame instead of the browser window, which can be wider. */
export function confineToPhoneFrame(): void {
  const getBrowserDimensions = Dimensions.get;
  const root = document.getElementById('root')!;
  Dimensions.get = name => ({
    ...getBrowserDimensions(name),
    width: root.clientWidth,
    height: root.clientHeight,
  });
}
