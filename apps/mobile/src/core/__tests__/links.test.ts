import { findFocusedRoute } from '@react-navigation/native';
import fc from 'fast-check';
import { captureLink } from '@/services/outside/links';
import { fuzzing } from '@/test-utils/damage';
import { pathForState, stateForPath } from '../navigation/links';
import { ALL_ROUTES } from '../routes';

const paramsAt = (path) => findFocusedRoute(stateForPath(path)).params;

test('any link leads nowhere, or to a screen that is given only text', () => {
  const part = fc.oneof(
    fc.constantFrom(...'/?&=#%+:.', '%2F', '%00', '%E0%A4', '%F0%9F%A6%9E', '[]'),
    fc.constantFrom('?text', '&text=a', '?query=a', '&query', '&bitId=b', '&__proto__=c'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const start = fc.constantFrom(
    ...ALL_ROUTES.map(({ path }) => `/${path.replace(/:\w+\??/g, 'a')}`),
  );
  const holds = (path, parts) => {
    const state = stateForPath(path + parts.join(''));
    if (!state) return;
    const { name, params = {} } = findFocusedRoute(state);
    expect(
      Object.values(params).filter((value) => !['string', 'undefined'].includes(typeof value)),
    ).toEqual([]);
    expect(findFocusedRoute(stateForPath(pathForState(state))).name).toBe(name);
  };
  fc.assert(fc.property(start, fc.array(part, { maxLength: 6 }), holds), fuzzing(1, 500));
});

test('any text comes out of its capture link as it went in', () => {
  const holds = (text) => {
    expect(paramsAt(`/${captureLink(text).split('://')[1]}`)).toEqual({ text });
  };
  const text = fc.oneof(fc.string({ unit: 'binary', minLength: 1 }), fc.string({ minLength: 1 }));
  fc.assert(fc.property(text, holds), fuzzing(2, 300));
});

test('a repeated parameter is one text, a line for each', () => {
  expect(paramsAt('/capture?text=Setup&text=Punch')).toEqual({ text: 'Setup\nPunch' });
});
