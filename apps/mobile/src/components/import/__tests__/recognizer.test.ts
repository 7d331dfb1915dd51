import { useRecognizer } from '../recognizer/useRecognizer.ios';

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    read: async () =>
      Object.entries({ Geese: 0.1, honk: 0.13, Tax: 0.2, hurts: 0.23 }).map(([text, top]) => ({
        text,
        top,
        bottom: top + 0.02,
      })),
  }),
}));

test('on iOS a skipped line on the page becomes a break', async () => {
  const progress = { signal: new AbortController().signal, onProgress: () => undefined };
  const text = await useRecognizer().recognizer.readText('file:///page.jpg', progress);
  expect(text).toBe('Geese\nhonk\n\n\nTax\nhurts');
});
