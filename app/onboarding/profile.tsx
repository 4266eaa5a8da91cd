export { ProfileStepScreen as default } from "@/features/onboarding/ProfileStepScreen";
