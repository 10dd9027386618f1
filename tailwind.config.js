const roles = ['page', 'surface', 'accent', 'outline', 'scrim', 'yellow'];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // These would add rules that match every element on the web, and slow each change of style. Phones have neither.
  corePlugins: { preflight: false },
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    extend: {
      colors: Object.fromEntries(roles.map((role) => [role, `var(--${role})`])),
      borderRadius: { control: '14px', panel: '22px' },
    },
  },
};
