const { ochre, palettes, roleToken } = require('./src/theme.ts');

const roles = Object.keys(palettes.day).map(roleToken);
const steps = [0.5, 1.5, 2.5, 3.5, ...Array(97).keys()];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets the variables, so one class is right in every palette.
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#ffffff',
      ochre,
      ...Object.fromEntries(roles.map((role) => [role, `var(--${role})`])),
    },
    // In px, because a rem is 14 on phones and 16 in browsers.
    spacing: { px: '1px', ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])) },
    borderRadius: {
      none: '0px',
      thumb: '6px',
      control: '8px',
      card: '12px',
      lead: '14px',
      chip: '16px',
      sheet: '20px',
      full: '9999px',
    },
  },
};
