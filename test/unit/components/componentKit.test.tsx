import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  Banner,
  BottomSheet,
  Button,
  DateField,
  ErrorBoundary,
  Header,
  OverlayProvider,
  SelectField,
  TagField,
  Text,
  useAsyncAction,
  useConfirm,
} from '../../../src/components';
import { getInitials } from '../../../src/components/Thumbnail/getInitials';
import { phoneUiAdapters } from '../../../src/platform/phoneUiAdapters';
import { ThemeProvider } from '../../../src/theme';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const finishTransitions = () => act(() => jest.advanceTimersByTimeAsync(500));

async function renderWithProviders(element: ReactElement) {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <ThemeProvider appearance="light">
        <OverlayProvider uiAdapters={phoneUiAdapters}>{element}</OverlayProvider>
      </ThemeProvider>
    </SafeAreaProvider>,
  );
  await finishTransitions();
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishTransitions();
}

function ActionButton({ handler }) {
  const [runAction] = useAsyncAction(handler);
  return <Button label="Run" onPress={runAction} />;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['Delete', true],
  ['Cancel', false],
])('useConfirm hides the screen until %s resolves it to %s', async (buttonName, expectedResult) => {
  const onResult = jest.fn();
  function ConfirmButton() {
    const confirm = useConfirm();
    return (
      <ActionButton
        handler={() =>
          confirm({ title: 'Delete note?', message: 'Message', confirmLabel: 'Delete' }).then(onResult)
        }
      />
    );
  }
  await renderWithProviders(<ConfirmButton />);
  await pressButton('Run');
  expect(screen.queryByRole('button', { name: 'Run' })).toBeNull();

  await pressButton(buttonName);
  expect(onResult).toHaveBeenCalledWith(expectedResult);
  expect(screen.queryByText('Delete note?', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole('button', { name: 'Run' })).toBeOnTheScreen();
});

test('a dirty BottomSheet closes only after confirmation', async () => {
  const onClose = jest.fn();
  await renderWithProviders(<BottomSheet visible dirty title="Edit" onClose={onClose} />);
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(onClose).not.toHaveBeenCalled();

  await pressButton('Close');
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('useAsyncAction ignores calls while pending and shows a rejection as a toast', async () => {
  let rejectHandler;
  const handler = jest.fn(() => new Promise((_resolve, reject) => (rejectHandler = reject)));
  await renderWithProviders(<ActionButton handler={handler} />);
  await pressButton('Run');
  await pressButton('Run');
  expect(handler).toHaveBeenCalledTimes(1);

  rejectHandler(new Error('ENOSPC'));
  await finishTransitions();
  expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('TagField includes unsubmitted text in its value and skips duplicates', async () => {
  function TagForm() {
    const [tags, setTags] = useState(['River']);
    return (
      <>
        <TagField label="Areas" value={tags} onChange={setTags} />
        <Text testID="value">{tags.join('|')}</Text>
      </>
    );
  }
  await renderWithProviders(<TagForm />);
  for (const text of ['Rive', 'River', 'Riverside'])
    fireEvent.changeText(screen.getByLabelText('Areas'), text);
  expect(screen.getByTestId('value')).toHaveTextContent('River|Riverside');

  fireEvent.changeText(screen.getByLabelText('Areas'), 'Riverside, river,, Old Town');
  await pressButton('Remove River');
  expect(screen.getByTestId('value')).toHaveTextContent('Riverside|Old Town');
});

test('DateField reports the local calendar date of the native picker', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<DateField label="Due" value="2027-01-07" onChange={onChange} />);
  await pressButton('Due');
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
    nativeEvent: { timestamp: new Date(2027, 1, 28, 23, 30).getTime() },
  });
  await pressButton('Clear');
  expect(onChange.mock.calls).toEqual([['2027-02-28'], [null]]);
});

test('SelectField reports the option selected on the native wheel', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <SelectField
      label="Status"
      options={[{ value: 'won', label: 'Won' }]}
      value={null}
      onChange={onChange}
    />,
  );
  await pressButton('Status');
  fireEvent(screen.UNSAFE_getByType('RNCPicker'), 'change', {
    nativeEvent: { newValue: 'won', newIndex: 1 },
  });
  expect(onChange).toHaveBeenCalledWith('won');
});

test('ErrorBoundary shows a recovery view and renders its children again on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function FailingContent() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Content</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary>
      <FailingContent />
    </ErrorBoundary>,
  );
  shouldThrow = false;
  await pressButton('Try again');
  expect(screen.getByText('Content')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test.each([
  ['ana maría núñez', 'AN'],
  ['王伟', '王'],
  ['🏠 (Reed) & Co', 'RC'],
  ['', ''],
])('getInitials(%j) is %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('a header and a docked banner limit the font scale of their buttons, and content has no limit', async () => {
  await renderWithProviders(
    <>
      <Header title="Trash" trailing={<Button label="Empty" onPress={jest.fn()} />} />
      <Banner title="Backup is full" action={{ label: 'Upgrade', onPress: jest.fn() }} />
      <Banner title="Translated" inset={false} />
    </>,
  );
  const maxFontScales = ['Trash', 'Empty', 'Backup is full', 'Upgrade', 'Translated'].map(
    (text) => screen.getByText(text).props.maxFontSizeMultiplier,
  );
  expect(maxFontScales).toEqual([1.3, 1.3, 1.5, 1.5, undefined]);
});
