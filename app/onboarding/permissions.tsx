export { PermissionsStepScreen as default } from "@/features/onboarding/PermissionsStepScreen";
