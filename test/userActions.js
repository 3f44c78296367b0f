import { act, fireEvent, screen } from '@testing-library/react-native';
import { SEARCH_DEBOUNCE_MS } from '../constants/limits';

const STEP_MS = 50;

/** Two steps, because React runs the effects of the first one only when its `act` ends. */
export async function advanceTime(durationMs = STEP_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
}

/** Presses the last control that shows `text`, which is the one in a sheet or dialog if any is open. */
export async function tapText(text) {
  fireEvent.press(screen.getAllByText(text).at(-1));
  await advanceTime();
}

export async function tapLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

export const openTab = (name) => tapLabel(new RegExp(`^${name}(, |$)`));

export const goBack = () => tapLabel('Back');

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function typeBarcode(code) {
  await tapText('Type code');
  await fillField('Barcode digits', code);
  await tapText('Check for recalls');
}

export async function searchFor(text) {
  await fillField('Search recalls', text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

export async function nameProduct(name, brand = '') {
  await tapText('Name this product');
  await fillField('Name', name);
  await fillField('Brand', brand);
  await tapText('Save name');
}

/** Sends `callbackCount` camera callbacks. Their positions differ, as those of a held phone do. */
export async function readWithCamera(data, callbackCount = 2) {
  const camera = screen.getByTestId('camera');
  for (let index = 0; index < callbackCount; index += 1) {
    const bounds = { origin: { x: index, y: Date.now() } };
    fireEvent(camera, 'barcodeScanned', { nativeEvent: { type: 'ean13', data, bounds } });
  }
  await advanceTime();
}

export const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

export const expectNoText = (text) => expect(screen.queryByText(text)).not.toBeOnTheScreen();

export const listTexts = (pattern) =>
  screen.queryAllByText(pattern).map(function getText(node) {
    return typeof node === 'string' ? node : node.children.map(getText).join('');
  });
