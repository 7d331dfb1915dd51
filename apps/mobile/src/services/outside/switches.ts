import Constants from 'expo-constants';

type Switch = 'widgets' | 'share' | 'assistant' | 'watch' | 'car';

/** Whether this build has an extra target. See config/switches.js. */
export const isOn = (name: Switch): boolean =>
  Constants.expoConfig?.extra?.switches?.[name] === true;
