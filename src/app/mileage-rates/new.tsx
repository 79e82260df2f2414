export { NewRateScreen as default } from '../../screens/mileage-rates/new-rate-screen';
