export { RoutePreviewScreen as default } from "@/features/route-planning/RoutePreviewScreen";
