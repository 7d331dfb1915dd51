/** Where SwiftUI, App Intents and CarPlay take text that a person sees or hears. */
const SHOWN =
  /(?:\b(?:Text|Button|Label|Toggle|navigationTitle|confirmationDialog|configurationDisplayName|description|displayName|accessibilityLabel)\(|\b(?:title|shortTitle|text|requestValueDialog|localized): |\.title = |LocalizedStringResource = |phrases: \[)"([^"]*)"/g;
const KEY = /^[a-z]+:[\w.]+$/;

/** Words written in Swift, where no translator finds them. */
export const wordFaults = (file: string, source: string): string[] =>
  [...source.matchAll(SHOWN)]
    .filter(([, text = '']) => !KEY.test(text))
    .map(([, text]) => `${file} shows "${text}", which is no key of the locale files`);
