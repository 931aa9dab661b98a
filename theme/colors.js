/** One table of colours a theme. Every text colour keeps 4.5:1 on `page`, `card` and `quiet`. */
const shared = {
    danger: '#D32F2F',
    onFill: '#FFFFFF',
    glow: '#00B0FF',
    onGlow: '#0a0a0a',
    // Both black ink and white ink show on this grey, where a picture is transparent.
    behindPicture: '#767676',
};

module.exports = {
    dark: {
        ...shared,
        page: '#0a0a0a',
        card: '#1E1E1E',
        field: '#1E1E1E',
        quiet: '#222222',
        quietLine: '#4a4a4a',
        onQuiet: '#E0E0E0',
        line: '#2e2e2e',
        outline: '#707070',
        ink: '#E0E0E0',
        hint: '#A0A0A0',
        accent: '#64B5F6',
        action: '#006ccc',
        error: '#F26B67',
        success: '#66BB6A',
    },
    light: {
        ...shared,
        page: '#FAFAFA',
        card: '#ECEDEF',
        field: '#FFFFFF',
        quiet: '#E3F0FD',
        quietLine: '#86B4E6',
        onQuiet: '#0D4F99',
        line: '#c8c8c8',
        outline: '#7a7a7a',
        ink: '#212121',
        hint: '#555555',
        accent: '#1261B8',
        action: '#1976D2',
        error: '#B71C1C',
        success: '#1B6E2A',
    },
};
