export { AddVehicleScreen as default } from '../../screens/vehicle-form/add-vehicle-screen';
