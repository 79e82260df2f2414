import { screen } from '@testing-library/react-native';
import Big from 'big.js';
import { buildSavingTrip, buildTrip, buildVehicle } from '../support/builders';
import { renderScreen } from '../support/render-app';
import { chooseOption, fillField, pressButton } from '../support/user-actions';

const prices = { regular: '1.5' };

describe('the savings card', () => {
  test('shows the savings of earlier trips once a price is entered', async () => {
    await renderScreen('/', { trips: [buildSavingTrip()] });

    await pressButton('Add price');
    await fillField('Price per litre', '1.5');
    await pressButton('Save');

    expect(await screen.findByLabelText('This week’s savings: €3.00')).toBeOnTheScreen();
  });

  test.each([
    [null, 'Savings stay at zero without an OBD-II adapter to measure your fuel.'],
    ['adapter-1', 'Savings are zero because the adapter measured none of these trips.'],
  ])('explains zero savings when adapterId is %j', async (adapterId, expectedText) => {
    await renderScreen('/', { prices, vehicles: [buildVehicle({ adapterId })], trips: [buildTrip()] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('switches the active vehicle', async () => {
    const vehicles = [buildVehicle(), buildVehicle({ id: 'van', nickname: 'Van' })];
    await renderScreen('/', {
      prices,
      vehicles,
      trips: [buildSavingTrip({ vehicleId: 'van', fuelL: new Big(10) })],
    });

    await pressButton('Active vehicle, Test car');
    await chooseOption('Van');

    expect(await screen.findByLabelText('This week’s savings: -€3.00')).toBeOnTheScreen();
  });

  test('opens Vehicle Overview', async () => {
    const { getPathname } = await renderScreen('/');

    await pressButton('Vehicle overview');

    expect(getPathname()).toBe('/vehicle-overview');
  });
});

describe('Vehicle Overview', () => {
  const trips = [
    buildSavingTrip(),
    buildSavingTrip({ date: '2026-03-02' }),
    buildTrip({ date: '2026-02-02' }),
  ];

  test('shows savings in money and percent for each period', async () => {
    await renderScreen('/vehicle-overview', { prices, trips });

    expect(
      await screen.findByLabelText('This week’s savings: €3.00. Share of baseline cost: 25%'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('This month, €6.00, 25%')).toBeOnTheScreen();
    expect(screen.getByLabelText('All time, €6.00, 17%')).toBeOnTheScreen();
  });

  test('shows consumption, distance and emissions', async () => {
    await renderScreen('/vehicle-overview', { prices, trips });

    expect(await screen.findByLabelText('Average consumption, 6.7 L/100 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance, 300.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('CO₂ emissions, 46.20 kg')).toBeOnTheScreen();
  });

  test('describes the weekly chart to a screen reader', async () => {
    await renderScreen('/vehicle-overview', { prices, trips });

    expect(
      await screen.findByRole('img', {
        name: /Week of 2 Mar: €3.00. Week of 9 Mar: €0.00. Week of 16 Mar: €3.00$/,
      }),
    ).toBeOnTheScreen();
  });

  test('offers an adapter while no trip has measured fuel', async () => {
    const { getPathname } = await renderScreen('/vehicle-overview', { prices, trips: [buildTrip()] });

    await pressButton(/^Set up an adapter/);

    expect(getPathname()).toBe('/adapter-settings');
  });

  test('shows a dash for a percentage with no baseline', async () => {
    await renderScreen('/vehicle-overview', { prices });

    expect(await screen.findByLabelText('All time, €0.00, –')).toBeOnTheScreen();
  });

  test('shows a dash for the savings of trips with no price', async () => {
    await renderScreen('/vehicle-overview', { trips });

    expect(await screen.findByLabelText('All time, –, –')).toBeOnTheScreen();
  });
});
