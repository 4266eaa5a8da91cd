export { RidesScreen as default } from "@/features/community/RidesScreen";
