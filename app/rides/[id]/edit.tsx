export { EditRideScreen as default } from "@/features/community/EditRideScreen";
