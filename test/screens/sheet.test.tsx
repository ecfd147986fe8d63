import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { SheetProvider } from '@/components/ui/SheetProvider';

import { advanceTime, pressControl } from './renderApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Calls the listeners as Android does: the newest first, until one returns true. */
function pressBack() {
  act(() => void addBackListener.mock.calls.findLast(([, listener]) => listener()));
}

async function renderSheet() {
  addBackListener.mockClear();
  const callbacks = { onClose: jest.fn(), onSave: jest.fn() };
  renderRouter({
    index: () => (
      <SheetProvider>
        <Sheet title="Rename job" {...callbacks}>
          {null}
        </Sheet>
      </SheetProvider>
    ),
  });
  await screen.findByText('Rename job');
  return callbacks;
}

test.each([
  ['the X', () => pressControl('Close')],
  // Both gestures need a layout, and end in onDismiss. test/e2e/sheet.spec.ts performs them.
  [
    'a swipe or a backdrop tap',
    () => fireEvent(screen.UNSAFE_getByType(BottomSheetModal), 'dismiss'),
  ],
  ['Back', pressBack],
  [
    'the screen reader’s escape gesture',
    () => fireEvent(screen.getByTestId('sheet-content'), 'accessibilityEscape'),
  ],
])('%s calls onClose and not onSave', async (_name, dismissSheet) => {
  const { onClose, onSave } = await renderSheet();

  await dismissSheet();
  await advanceTime(1000);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onSave).not.toHaveBeenCalled();
});
