export { TripDetailScreen as default } from '../../screens/trip-detail/trip-detail-screen';
