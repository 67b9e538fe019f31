import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { renderInApp } from '@/test/render';
import { Button, confirm, Sheet, TextField } from '.';

function RejectSheet({ open = true, onClose = jest.fn(), onReject = jest.fn() }) {
  const [reason, setReason] = useState('');
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Why?"
      footer={<Button label="Reject" onPress={() => onReject(reason)} />}
    >
      <TextField label="Reason" value={reason} onChangeText={setReason} />
    </Sheet>
  );
}

test('a sheet shows nothing until it is opened', async () => {
  renderInApp(<RejectSheet open={false} />);
  expect(screen.queryByText('Why?')).toBeNull();
  screen.rerender(<RejectSheet />);
  expect(await screen.findByRole('heading', { name: 'Why?' })).toBeOnTheScreen();
});

test('the pinned footer acts on what was typed last', async () => {
  const onReject = jest.fn();
  renderInApp(<RejectSheet onReject={onReject} />);
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'No receipt');
  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));
  expect(onReject).toHaveBeenCalledWith('No receipt');
});

test('Android’s back button closes the sheet and not the screen', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderInApp(<RejectSheet onClose={onClose} />);
  await screen.findByText('Why?');
  const [, pressBack] = listen.mock.lastCall;
  expect(pressBack()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a drag down closes the sheet, and the end of its owner’s closing does not', async () => {
  const onClose = jest.fn();
  renderInApp(<RejectSheet onClose={onClose} />);
  await screen.findByText('Why?');
  const { onDismiss } = screen.UNSAFE_getByType(BottomSheetModal.type).props;
  onDismiss();
  expect(onClose).toHaveBeenCalledTimes(1);
  screen.rerender(<RejectSheet open={false} onClose={onClose} />);
  onDismiss();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a closed sheet takes no second press, and goes even if its slide never ends', async () => {
  const onReject = jest.fn();
  renderInApp(<RejectSheet onReject={onReject} />);
  const button = await screen.findByRole('button', { name: 'Reject' });
  screen.rerender(<RejectSheet open={false} onReject={onReject} />);
  fireEvent.press(button);
  expect(onReject).not.toHaveBeenCalled();
  await waitFor(() => expect(screen.queryAllByText('Why?', { includeHiddenElements: true }).length).toBe(0));
});

test('a sheet hides the screen from a screen reader, and steps aside while another screen is on top', async () => {
  const page = () => (
    <>
      <Button label="Approve" onPress={jest.fn()} />
      <RejectSheet />
    </>
  );
  renderInApp(page());
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'No receipt');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();

  useIsFocused.mockReturnValue(false);
  screen.rerender(page());
  expect(screen.queryByLabelText('Reason')).toBeNull();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeOnTheScreen();

  useIsFocused.mockReturnValue(true);
  screen.rerender(page());
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('No receipt');
});

test.each([
  ['Pay ¥720.00', true],
  ['Cancel', false],
  ['Close', false],
])('%s answers a question with %s', async (name, expected) => {
  renderInApp(null);
  let asked;
  act(() => void (asked = confirm({ title: 'Pay Lin Wu?', confirmLabel: 'Pay ¥720.00' })));
  fireEvent.press(await screen.findByRole('button', { name }));
  expect(await asked).toBe(expected);
});
