import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '@/i18n';
import { LengthField } from '../LengthField';

function typeInto(props, text) {
  const onCommit = jest.fn();
  render(
    <LengthField label="Length" value={60} bareUnit="seconds" onCommit={onCommit} {...props} />,
  );
  const input = screen.getByLabelText('Length');
  fireEvent.changeText(input, text);
  return { input, onCommit };
}

test.each([
  ['seconds', '90', '1:30', 90],
  ['minutes', '7', '7:00', 420],
])(
  'a bare number of %s is shown as understood, and committed once',
  (bareUnit, text, clock, seconds) => {
    const { input, onCommit } = typeInto({ bareUnit }, text);
    expect(screen.getByText(`Reads as ${clock}`)).toBeVisible();
    expect(onCommit).not.toHaveBeenCalled();
    fireEvent(input, 'submitEditing');
    fireEvent(input, 'blur');
    expect(input).toHaveDisplayValue(clock);
    expect(screen.getByText(new RegExp(`A plain number is ${bareUnit}`))).toBeVisible();
    screen.unmount();
    expect(onCommit.mock.calls).toEqual([[seconds]]);
  },
);

test.each([
  ['7201', 'A length runs from 1 second to 2 hours. Keeping 1:00.'],
  ['soon', 'That is not a length. Try 1:30, 90s or 5m. Keeping 1:00.'],
  ['', 'Type a length, like 5m. Keeping 1:00.'],
])('%j is refused under the field', (text, message) => {
  const { input, onCommit } = typeInto({}, text);
  fireEvent(input, 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(onCommit).not.toHaveBeenCalled();
});

test('an optional length can be cleared', () => {
  const { input, onCommit } = typeInto({ optional: true }, ' ');
  fireEvent(input, 'blur');
  expect(onCommit.mock.calls).toEqual([[null]]);
});

test('leaving the screen commits what was typed', () => {
  const { onCommit } = typeInto({}, '2m');
  screen.unmount();
  expect(onCommit.mock.calls).toEqual([[120]]);
});

test('a length that never got saved gives way to the saved one', () => {
  jest.useFakeTimers();
  const { input } = typeInto({}, '2m');
  fireEvent(input, 'blur');
  act(() => jest.runAllTimers());
  expect(input).toHaveDisplayValue('1:00');
  jest.useRealTimers();
});
