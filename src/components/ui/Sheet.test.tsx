import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard, Platform, Text } from 'react-native';
import { create } from 'zustand';
import { useBackHandler } from '../../hooks/useBackHandler';
import { navigationRef } from '../../navigators/navigationRef';
import { renderWithProviders } from '../../test/renderWithProviders';
import { Sheet } from './Sheet';
import { SheetUnderlay } from './SheetUnderlay';

const useSceneStore = create(() => ({ isSheetOpen: false }));
const setSheetOpen = (isSheetOpen: boolean) => useSceneStore.setState({ isSheetOpen });

/** A screen that handles the back button itself, as the map's list does. */
function Scene() {
  const { isSheetOpen } = useSceneStore();
  const [isListOpen, setIsListOpen] = useState(true);
  useBackHandler(isListOpen, () => setIsListOpen(false));
  return (
    <>
      <SheetUnderlay>{isListOpen && <Text>List</Text>}</SheetUnderlay>
      <Sheet isOpen={isSheetOpen} onClose={() => setSheetOpen(false)}>
        <Text>Filters</Text>
      </Sheet>
    </>
  );
}

async function openSheet() {
  await renderWithProviders(<Scene />);
  await act(() => setSheetOpen(true));
  await screen.findByText('Filters');
}

beforeEach(() => setSheetOpen(false));
afterEach(() => jest.restoreAllMocks());

it('dismisses the keyboard, which would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('closes when another screen opens', async () => {
  await openSheet();
  await act(() => navigationRef.navigate('SignIn'));

  expect(useSceneStore.getState().isSheetOpen).toBe(false);
});

it('hides the screen from screen readers until it closes', async () => {
  await openSheet();
  expect(screen.queryByText('List')).toBeNull();

  await act(() => setSheetOpen(false));
  expect(screen.getByText('List')).toBeOnTheScreen();
});

it("has none of the library's English labels", async () => {
  await openSheet();

  expect(screen.queryAllByLabelText(/bottom sheet/i, { includeHiddenElements: true })).toEqual([]);
});

it("takes Android's back button before the screen's own handler", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  const latestHandler = addListener.mock.lastCall![1] as () => boolean;
  await act(() => latestHandler());

  expect(screen.getByText('List')).toBeOnTheScreen();
});
