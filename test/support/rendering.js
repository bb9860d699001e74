// Waits until a component under react-test-renderer shows a text.

import { act } from 'react-test-renderer';

export async function expectToShow(screen, text) {
  for (let tries = 0; screen.toJSON() !== text && tries < 200; tries += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 25)));
  }
  expect(screen.toJSON()).toBe(text);
}
