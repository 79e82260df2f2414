export { ManualTripScreen as default } from '../../screens/manual-trip/manual-trip-screen';
