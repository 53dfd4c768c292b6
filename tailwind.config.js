const { light } = require('./src/theme/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // ThemeProvider sets the variables to the light or the dark values.
      colors: Object.fromEntries(
        Object.keys(light).map(name => [
          name,
          `rgb(var(--${name}) / <alpha-value>)`,
        ]),
      ),
      borderRadius: { card: '16px', control: '14px' },
    },
  },
};
