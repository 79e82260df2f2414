export { VehicleOverviewScreen as default } from '../screens/vehicle-overview/vehicle-overview-screen';
