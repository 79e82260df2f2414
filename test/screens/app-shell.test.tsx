import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { devViews } from '../../dev/views/dev-views';
import { renderApp, renderScreen } from '../support/render-app';
import { createTestApp } from '../support/test-app';
import { fillField, pressButton } from '../support/user-actions';
import { pickOptions } from '../support/vehicle-form';

test('an unknown link leads on to the Map', async () => {
  await renderScreen('/no/such/screen');

  await pressButton('Go to map');

  expect(await screen.findByRole('button', { name: 'Plan route' })).toBeOnTheScreen();
});

describe('a screen reader', () => {
  async function openPriceSheet() {
    await renderScreen('/fuel-prices', { prices: { regular: '1.5' } });
    await pressButton(/€1.500/);
  }

  test('cannot reach the screen behind a sheet', async () => {
    await openPriceSheet();

    expect(screen.queryByRole('button', { name: 'Add today’s price' })).toBeNull();
  });

  test('cannot reach a sheet behind a confirmation', async () => {
    await openPriceSheet();

    await pressButton('Delete price');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('reaches the sheet again after the confirmation is cancelled', async () => {
    await openPriceSheet();
    await pressButton('Delete price');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

test('Save scrolls to a picker that has an error', async () => {
  await renderScreen('/vehicles/new');
  await pickOptions({ Year: '2018', Make: 'Ford' });
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementationOnce((_container, onSuccess) => onSuccess(0, 316));

  await pressButton('Save');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 300 });
});

test.each([
  ['Keep editing', '/feedback'],
  ['Discard', '/'],
])(
  'asks before leaving a form with typed text, and %s leads to %s',
  async (buttonLabel, expectedPathname) => {
    const { getPathname } = await renderScreen('/feedback');
    await fillField('Your idea or problem', 'Add a widget');

    act(() => router.back());
    await pressButton(buttonLabel);

    expect(getPathname()).toBe(expectedPathname);
  },
);

test('a render error is reported and offers a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const renderError = new Error('render failed');
  const Map = jest.fn(() => {
    throw renderError;
  });
  const { ports } = await renderApp(await createTestApp(), '/', { ...devViews, Map });
  await screen.findByText('Something went wrong');

  Map.mockImplementation(() => null);
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Plan route' })).toBeOnTheScreen();
  expect(ports.crashReporter.reportedErrors).toEqual([renderError]);
});
