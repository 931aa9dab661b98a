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

// The blocks that Unicode reserves for right-to-left scripts.
const RIGHT_TO_LEFT =
    /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/**
 * A name that cannot reorder the text beside it. The left-to-right mark before the isolate keeps a
 * line that begins with the name in the direction of the app's languages.
 */
const isolated = (name) => (RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name);

// One pass, so that a name which looks like a placeholder stays a name.
i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (__, key) =>
        key === 'name' ? isolated(values.name) : values[key],
    );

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

    /** To the second up to ten minutes, and then rounded up to the minute. */
    function duration(seconds) {
        const total = seconds < 600 ? seconds : Math.ceil(seconds / 60) * 60;
        const counts = {
            hours: Math.floor(total / 3600),
            minutes: Math.floor(total / 60) % 60,
            seconds: total % 60,
        };
        const units = total ? Object.keys(counts).filter((unit) => counts[unit]) : ['seconds'];
        return units.map((unit) => t(`units.${unit}`, { count: counts[unit] })).join(' ');
    }

    /** `{ message, advice }` for an error. Its code and details are used, never its own text. */
    function error({ code, needed = 0, free = 0, person }) {
        const known = Object.hasOwn(en.errors, code) ? code : 'unknown';
        return {
            message: t(`errors.${known}`, { needed: size(needed), free: size(free), name: person }),
            advice: Object.hasOwn(en.advice, known) ? t(`advice.${known}`) : null,
        };
    }

    return {
        language,
        t,
        size,
        duration,
        error,

        /** Names and other facts on one line, none of which can reorder its neighbours. */
        line: (parts, separator = ', ') => parts.map(isolated).join(separator),
        percent: (amount) => percents.format(amount / 100),
        date: (iso) => dates.format(new Date(iso)),
    };
}
