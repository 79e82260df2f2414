export { FuelPricesScreen as default } from '../screens/fuel-prices/fuel-prices-screen';
