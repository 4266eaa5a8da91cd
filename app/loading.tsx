export { AccountLoadingScreen as default } from "@/features/shell/AccountLoadingScreen";
