export { PublishRideScreen as default } from "@/features/community/PublishRideScreen";
