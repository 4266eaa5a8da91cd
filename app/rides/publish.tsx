export { ChooseTripScreen as default } from "@/features/community/ChooseTripScreen";
