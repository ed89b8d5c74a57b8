import { createContext } from 'react';
import { createPressHistory } from '../utils/clickThrough';

/** Shared by all screens, because a click-through starts on one and ends on the next. */
export const PressHistoryContext = createContext(createPressHistory());
