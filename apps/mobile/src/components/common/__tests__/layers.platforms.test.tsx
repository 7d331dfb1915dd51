import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useUndoable } from '@/hooks/useUndoable';
import { FeedbackProvider } from '../FeedbackProvider';
import { MenuSheet } from '../MenuSheet';
import { PromptSheet } from '../PromptSheet';
import { Sheet } from '../Sheet';

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const gone = (text) => waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

function show(Kind, props) {
  function Host() {
    const [open, setOpen] = useState(true);
    return <Kind open={open} onClose={() => setOpen(false)} title="Versions" {...props} />;
  }
  render(<Host />, { wrapper: FeedbackProvider });
}

test('a sheet asks a question above itself, shows one Undo, and closes', async () => {
  const onUndo = jest.fn();
  function Remove() {
    const confirm = useConfirm();
    const toast = useToast();
    async function remove() {
      if (await confirm({ title: 'Sure?', confirmLabel: 'Yes' }))
        toast({ message: 'Gone', onUndo });
    }
    return <Button label="Remove" onPress={remove} />;
  }
  show(Sheet, { list: true, children: <Remove /> });
  await press('Remove');
  await press('Yes');
  await press('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  await gone('Gone');
  await press('Close');
  await gone('Versions');
});

test('a slow write and its slow undo each say that they are at work, until they end', async () => {
  let finish;
  const slowly = (value) => new Promise((resolve) => (finish = () => resolve(value)));
  function Mark() {
    const undoable = useUndoable();
    return <Button label="Mark" onPress={() => void undoable('Marked', () => slowly(slowly))} />;
  }
  render(<Mark />, { wrapper: FeedbackProvider });
  for (const name of ['Mark', 'Undo']) {
    await press(name);
    await screen.findByText('Working on it…');
    await act(async () => finish());
    expect(screen.queryByText('Working on it…')).not.toBeOnTheScreen();
  }
});

test('a menu closes and runs the chosen item', async () => {
  const onPress = jest.fn();
  show(MenuSheet, { items: [false, { label: 'Duplicate', onPress }] });
  await press('Duplicate');
  expect(onPress).toHaveBeenCalledTimes(1);
  await gone('Versions');
});

test('a prompt asks before it drops a typed name, and only then', async () => {
  const onSubmit = jest.fn();
  show(PromptSheet, { label: 'Name', initialValue: 'Set 1', onSubmit });
  fireEvent.changeText(await screen.findByTestId('prompt-input'), 'Tight five');
  await press('Close');
  await press('Cancel');
  expect(screen.getByTestId('prompt-input')).toHaveDisplayValue('Tight five');
  await press('Close');
  await press('Discard');
  await gone('Versions');
  expect(onSubmit).not.toHaveBeenCalled();

  show(PromptSheet, { label: 'Name', initialValue: 'Set 1', onSubmit });
  await press('Close');
  await gone('Versions');
});

test('a prompt refuses a blank name, and keeps the text when saving fails', async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce(new Error('database or disk is full'));
  show(PromptSheet, { label: 'Name', onSubmit });
  await press('Save');
  await screen.findByText('Type a name first.');

  fireEvent.changeText(screen.getByTestId('prompt-input'), ' Clean ');
  await press('Save');
  await screen.findByText(/out of space/);
  expect(screen.getByTestId('prompt-input')).toHaveDisplayValue(' Clean ');
  await press('Save');
  await gone('Versions');
  expect(onSubmit.mock.calls).toEqual([['Clean'], ['Clean']]);
});
