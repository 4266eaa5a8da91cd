export { TripDetailScreen as default } from "@/features/trips/TripDetailScreen";
