import { fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { ModalQueueProvider, useModalQueue } from '../../components/ModalQueue';
import { TabPanel } from './TabPanel';

function Form({ isSheetOpen, unsubscribe }) {
  const [text, setText] = useState('');
  useModalQueue(isSheetOpen);
  useEffect(() => unsubscribe, [unsubscribe]);
  return <TextInput aria-label="Amount" value={text} onChangeText={setText} />;
}

function renderActivePanel({ isSheetOpen = false } = {}) {
  const unsubscribe = jest.fn();
  const createPanel = isActive => (
    <TabPanel isActive={isActive}>
      <Form isSheetOpen={isActive && isSheetOpen} unsubscribe={unsubscribe} />
    </TabPanel>
  );
  render(createPanel(true), { wrapper: ModalQueueProvider });
  return { unsubscribe, setIsActive: isActive => screen.rerender(createPanel(isActive)) };
}

test('ends the subscriptions of a hidden panel', () => {
  const { unsubscribe, setIsActive } = renderActivePanel();

  setIsActive(false);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('keeps a hidden panel running while its sheet is closing', () => {
  const { unsubscribe, setIsActive } = renderActivePanel({ isSheetOpen: true });

  setIsActive(false);

  expect(unsubscribe).not.toHaveBeenCalled();
});

test('keeps typed text across a change of tab', () => {
  const { setIsActive } = renderActivePanel();
  fireEvent.changeText(screen.getByLabelText('Amount'), '1.5');

  setIsActive(false);
  setIsActive(true);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.5');
});
