export { FuelFinderScreen as default } from '../screens/fuel-finder/fuel-finder-screen';
