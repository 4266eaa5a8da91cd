export { ContactsStepScreen as default } from "@/features/onboarding/ContactsStepScreen";
