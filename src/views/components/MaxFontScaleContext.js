import {createContext} from 'react';

/** The default `maxFontSizeMultiplier` of each AppText inside; undefined for no limit. */
export const MaxFontScaleContext = createContext(undefined);
