export { CreditsScreen as default } from '../screens/credits/credits-screen';
