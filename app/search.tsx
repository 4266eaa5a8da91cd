export { SearchScreen as default } from "@/features/route-planning/SearchScreen";
