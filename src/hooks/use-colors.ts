import { createContext, use } from 'react';

import { deriveColors } from '@/constants/colors';

export const ColorsContext = createContext(deriveColors('light', 'sky'));

export const useColors = () => use(ColorsContext);
