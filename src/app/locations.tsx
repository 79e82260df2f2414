export { LocationsScreen as default } from '../screens/locations/locations-screen';
