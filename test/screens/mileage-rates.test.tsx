import { screen } from '@testing-library/react-native';
import { UK_REGION, US_REGION } from '../support/builders';
import { renderApp, renderScreen } from '../support/render-app';
import { buildBusinessTrip, buildRate, convertMilesToKm, createReportApp } from '../support/reports';
import { chooseDate, chooseOption, fillField, pressButton } from '../support/user-actions';

async function openSavedRate() {
  await renderApp(await createReportApp({ rates: [buildRate()] }), '/mileage-rates');
  await pressButton(/€0.50\/km/);
}

test('a report with no rate suggests the published rate of its own tax year', async () => {
  const app = await createReportApp({
    region: UK_REGION,
    trips: [buildBusinessTrip({ distanceKm: convertMilesToKm(100) })],
  });
  app.ports.clock.setTime('2026-04-20T12:00:00Z');
  await renderApp(app, '/reports');
  await pressButton(/^Period/);
  await chooseOption(/^Last tax year/);

  await pressButton('Set rate');
  await pressButton('Use this rate');

  expect(await screen.findByLabelText(/^Mileage deduction: £45.00/)).toBeOnTheScreen();
});

test('a year with no published rate opens an empty form for that year', async () => {
  await renderScreen('/mileage-rates/new?date=2027-02-03', { region: US_REGION });

  expect(await screen.findByLabelText('Rate per mile')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'From, 1 Jan 2027' })).toBeOnTheScreen();
});

test('saves the user’s own tiered rate in place of the suggestion', async () => {
  await renderScreen('/mileage-rates', { region: UK_REGION });
  await pressButton('Add rate');
  await pressButton('Enter my own rate');

  await fillField('Rate per mile', '0,40');
  await pressButton('More details');
  await fillField('Rate changes after', '8,500');
  await fillField('Second rate per mile', '0.2');
  await chooseOption('Each vehicle');
  await pressButton('Save');

  expect(await screen.findByText('£0.40/mi £0.20/mi after 8,500 mi per vehicle')).toBeOnTheScreen();
});

test('moves the start date of a rate', async () => {
  await openSavedRate();

  await chooseDate('From', '2026-02-01');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /€0.50\/km/ })).toHaveAccessibleName(
    '€0.50/km, 1 Feb – 31 Dec 2026',
  );
});

test('deletes a rate after confirmation', async () => {
  await openSavedRate();

  await pressButton('Delete rate');
  await pressButton('Delete');

  expect(await screen.findByText('No mileage rate yet')).toBeOnTheScreen();
});
