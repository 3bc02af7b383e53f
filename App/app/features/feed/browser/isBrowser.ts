import { Platform } from 'react-native';

/** The hooks in this directory use the DOM, and do nothing on a phone. */
export const IS_BROWSER = Platform.OS === 'web';
