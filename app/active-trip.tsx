export { ActiveTripScreen as default } from "@/features/active-trip/ActiveTripScreen";
