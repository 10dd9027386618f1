const roles = ['page', 'surface', 'accent', 'outline', 'scrim', 'yellow', 'red', 'muted'];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(roles.map((role) => [role, `var(--${role})`])),
      borderRadius: { control: '14px', panel: '22px' },
    },
  },
};
