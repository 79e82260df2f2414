export { MileageRatesScreen as default } from '../../screens/mileage-rates/mileage-rates-screen';
