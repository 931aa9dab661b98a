import { I18n, useMakePlural as pluralizerFrom } from 'i18n-js';
import * as allPlurals from 'make-plural';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import ja from './ja.json';
import pl from './pl.json';
import pt from './pt.json';
import tr from './tr.json';
import uk from './uk.json';
import zh from './zh-Hans.json';

const CATALOGS = { en, es, ja, uk, de, fr, pt, pl, tr, 'zh-Hans': zh };

const plurals = { ...allPlurals };

const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'];
const baseOf = (tag) => tag.toLowerCase().split(/[-_]/)[0];

const i18n = new I18n(CATALOGS, { enableFallback: true, defaultLocale: 'en' });
for (const tag of Object.keys(CATALOGS)) {
    i18n.pluralization.register(tag, pluralizerFrom({ pluralizer: plurals[baseOf(tag)] }));
}
// One pass, so that a name which looks like a placeholder stays a name.
i18n.interpolate = (_, message, values) => message.replace(/%\{(\w+)\}/g, (__, key) => values[key]);

export const LANGUAGES = Object.entries(CATALOGS).map(([tag, { name }]) => ({ tag, name }));

/** The catalog for the first of `tags` that has one. */
export function languageFor(tags) {
    const match = (tag) => LANGUAGES.find((language) => baseOf(language.tag) === baseOf(tag));
    return tags.filter(Boolean).map(match).find(Boolean)?.tag ?? 'en';
}

/** Text, numbers and dates in one language. */
export function wordsIn(language) {
    const t = (key, values) => i18n.t(key, { ...values, locale: language });

    const decimals = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
    const percents = new Intl.NumberFormat(language, { style: 'percent' });
    const dates = new Intl.DateTimeFormat(language, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
    });

    /** In powers of 1000, as phones show sizes. */
    function size(bytes) {
        const fits = SIZE_UNITS.findIndex((_, power) => bytes / 1000 ** power < 999.95);
        const power = fits < 0 ? SIZE_UNITS.length - 1 : fits;
        return t(`units.${SIZE_UNITS[power]}`, { amount: decimals.format(bytes / 1000 ** power) });
    }

    function duration(seconds) {
        if (seconds < 60) return t('units.seconds', { count: seconds });
        if (seconds < 2 * 3600) return t('units.minutes', { count: Math.ceil(seconds / 60) });
        return t('units.hours', { count: Math.ceil(seconds / 3600) });
    }

    /** `{ message, advice }` for an error. Only its code is used, never its own text. */
    function error({ code, needed = 0, free = 0 }) {
        const known = Object.hasOwn(en.errors, code) ? code : 'unknown';
        return {
            message: t(`errors.${known}`, { needed: size(needed), free: size(free) }),
            advice: Object.hasOwn(en.advice, known) ? t(`advice.${known}`) : null,
        };
    }

    return {
        language,
        t,
        size,
        duration,
        error,
        percent: (amount) => percents.format(amount / 100),
        date: (iso) => dates.format(new Date(iso)),
    };
}
