export { IncompleteTripsScreen as default } from '../screens/trips/incomplete-trips-screen';
