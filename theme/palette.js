import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import colors from './colors';

const variablesOf = (table) =>
    vars(Object.fromEntries(Object.entries(table).map(([token, color]) => [`--${token}`, color])));

const VARIABLES = { dark: variablesOf(colors.dark), light: variablesOf(colors.light) };

const SchemeContext = createContext('dark');

/** The colours in force, for the few props that take a value instead of a class. */
export const useColors = () => colors[useContext(SchemeContext)];

/** Gives the colour classes their values. With no `scheme` it repeats the one around it. */
export default function Palette({ scheme, children }) {
    const inherited = useContext(SchemeContext);
    const current = scheme ?? inherited;
    return (
        <SchemeContext.Provider value={current}>
            <View className="flex-1" style={VARIABLES[current]}>
                {children}
            </View>
        </SchemeContext.Provider>
    );
}
