const { colors, fonts } = require('./constants/tokens');

// Type is in rem and space in pixels, so a browser's text size acts as a phone's does: only the words grow.
const type = (size, line) => [`${size / 16}rem`, `${line / 16}rem`];
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 24, 32, 40, 48, 56];

module.exports = {
  content: [`${__dirname}/{app,components}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: { text: fonts.regular, strong: fonts.bold, heavy: fonts.black },
    fontSize: {
      xs: type(12, 16),
      sm: type(14, 20),
      base: type(17, 25),
      lg: type(18, 28),
      xl: type(20, 26),
      '2xl': type(24, 30),
      '3xl': type(32, 40),
      '5xl': type(56, 64)
    },
    spacing: Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])),
    borderRadius: { lg: '8px', xl: '12px', '2xl': '16px', full: '9999px' }
  }
};
