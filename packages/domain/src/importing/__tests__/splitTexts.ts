import { splitInSteps, type SplitRules } from '../split';

export function splitTexts(texts: string[], rules?: SplitRules) {
  const steps = splitInSteps(texts, rules);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}
