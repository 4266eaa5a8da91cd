export { RideHomeScreen as default } from "@/features/route-planning/RideHomeScreen";
