import mapKeys from 'lodash-es/mapKeys';
import mapValues from 'lodash-es/mapValues';
import { vars } from 'nativewind';
import React, { createContext, useContext } from 'react';
import { View } from 'react-native';
import { COLORS, type ColorScheme, type ColorToken } from './tokens';

function toRgbChannels(color: string): string {
  return [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16))
    .join(' ');
}

const VARIABLES = mapValues(COLORS, colors =>
  vars(mapKeys(mapValues(colors, toRgbChannels), (_, name) => `--${name}`)),
);

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: React.ReactNode;
}

/** Sets the variables behind the color classes. A Modal needs its own. */
export function ThemeProvider({
  scheme,
  children,
}: ThemeProviderProps): React.JSX.Element {
  return (
    <ColorSchemeContext.Provider value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext.Provider>
  );
}

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** For props that take a color value instead of a class. */
export function useColors(): Record<ColorToken, string> {
  return COLORS[useThemeScheme()];
}
