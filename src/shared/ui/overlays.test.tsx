import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard, Modal } from 'react-native';
import '../../locales/i18n';
import { pressControl } from '../../testing/controlSteps';
import { advanceTime, pressAndroidBackButton } from '../../testing/phoneEvents';
import { Button } from './Button';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { hideToast, showToast } from './toastStore';
import { useConfirm } from './useConfirm';

function SheetExample({ onClose }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => {
    setIsOpen(false);
    onClose();
  };
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={closeSheet} title="Details">
        <Text>Content</Text>
      </Sheet>
    </>
  );
}

function DialogExample({ onAnswer }) {
  const confirm = useConfirm();
  const options = { title: 'Remove?', message: 'This is final.', confirmLabel: 'Remove' };
  return <Button label="Open" onPress={() => confirm(options).then(onAnswer)} />;
}

beforeEach(() => jest.useFakeTimers());

describe('Sheet', () => {
  it('consumes the Android back button and closes', async () => {
    const onClose = jest.fn();
    render(<SheetExample onClose={onClose} />, { wrapper: OverlayProvider });
    await pressControl('Open');

    const isConsumed = await pressAndroidBackButton();

    expect(isConsumed).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('dismisses the keyboard when it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    render(<SheetExample onClose={jest.fn()} />, { wrapper: OverlayProvider });
    dismissKeyboard.mockClear();

    await pressControl('Open');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('hides the screen behind it from screen readers', async () => {
    render(<SheetExample onClose={jest.fn()} />, { wrapper: OverlayProvider });

    await pressControl('Open');

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('opens again after it was closed', async () => {
    render(<SheetExample onClose={jest.fn()} />, { wrapper: OverlayProvider });
    await pressControl('Open');
    await pressControl('Close');

    await pressControl('Open');

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

describe('useConfirm', () => {
  it('resolves to false on the Android back button', async () => {
    const onAnswer = jest.fn();
    render(<DialogExample onAnswer={onAnswer} />, { wrapper: OverlayProvider });
    await pressControl('Open');

    await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

    expect(onAnswer.mock.calls).toEqual([[false]]);
  });
});

describe('Toast', () => {
  beforeEach(() => render(<OverlayProvider>{null}</OverlayProvider>));

  it('is announced', () => {
    act(() => void showToast({ message: 'Saved' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });

  it('stays for 5 s', async () => {
    act(() => void showToast({ message: 'Saved' }));

    await advanceTime(4_999);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    await advanceTime(1);

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('is not hidden through the ID of the toast that it replaced', () => {
    act(() => {
      const replacedId = showToast({ message: 'First' });
      showToast({ message: 'Second' });
      hideToast(replacedId);
    });

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});
