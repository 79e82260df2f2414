export { EditRateScreen as default } from '../../screens/mileage-rates/edit-rate-screen';
