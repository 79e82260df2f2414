export { AdapterSettingsScreen as default } from '../screens/adapter-settings/adapter-settings-screen';
