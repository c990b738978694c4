export { ItineraryScreen as default } from '@/features/planner/presentation/screens/itinerary-screen';
