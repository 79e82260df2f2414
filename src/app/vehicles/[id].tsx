export { EditVehicleScreen as default } from '../../screens/vehicle-form/edit-vehicle-screen';
