import { Appearance } from 'react-native';

import { nativeAppearance } from './nativeAppearance';

it.each([
  { appearance: 'dark', expectedColorScheme: 'dark' },
  { appearance: 'system', expectedColorScheme: 'unspecified' },
])('sets the color scheme for $appearance', ({ appearance, expectedColorScheme }) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeAppearance.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
