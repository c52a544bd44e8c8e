import { act, renderHook } from '@testing-library/react-native';
import { ModalQueueProvider, useModalQueue, useSuspendModals } from './ModalQueue';

function useSheetAndDialog({ isDialogRequested = false, isLocked = false }) {
  useSuspendModals(isLocked);
  return { sheet: useModalQueue(true), dialog: useModalQueue(isDialogRequested) };
}

function renderOpenSheet() {
  return renderHook(useSheetAndDialog, { wrapper: ModalQueueProvider, initialProps: {} });
}

test('presents neither modal while the first is closing for the second', () => {
  const { result, rerender } = renderOpenSheet();

  rerender({ isDialogRequested: true });

  expect(result.current).toMatchObject({ sheet: { isPresented: false }, dialog: { isPresented: false } });
});

test('presents the second modal once the first has closed', () => {
  const { result, rerender } = renderOpenSheet();
  rerender({ isDialogRequested: true });

  act(() => result.current.sheet.releaseModal());

  expect(result.current.dialog.isPresented).toBe(true);
});

test('presents the first modal again after the second has closed', () => {
  const { result, rerender } = renderOpenSheet();
  rerender({ isDialogRequested: true });
  act(() => result.current.sheet.releaseModal());

  rerender({ isDialogRequested: false });
  act(() => result.current.dialog.releaseModal());

  expect(result.current.sheet.isPresented).toBe(true);
});

test('hides a modal while modals are suspended', () => {
  const { result, rerender } = renderOpenSheet();

  rerender({ isLocked: true });

  expect(result.current.sheet.isPresented).toBe(false);
});
