export { RideDetailScreen as default } from "@/features/community/RideDetailScreen";
