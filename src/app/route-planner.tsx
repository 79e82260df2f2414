export { RoutePlannerScreen as default } from '../screens/route-planner/route-planner-screen';
