const { dark } = require('./theme/colors');

const tokens = Object.keys(dark).map((token) => [token, `var(--${token})`]);

module.exports = {
    content: ['./App.js', './{components,pages,theme}/**/*.js'],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    theme: { extend: { colors: Object.fromEntries(tokens) } },
};
