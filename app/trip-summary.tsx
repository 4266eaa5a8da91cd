export { TripSummaryScreen as default } from "@/features/active-trip/TripSummaryScreen";
